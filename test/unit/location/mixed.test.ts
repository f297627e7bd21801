// Of a place mixed with rooms, links, codes or markup, only the place is sent.
// The fields are model-written and model-labelled.

import { read } from './read';

test.each([
  ['Griffith Observatory; Microsoft Teams Meeting', 'Griffith Observatory'],
  [
    '1600 Amphitheatre Pkwy\\, Mountain View\\, CA',
    '1600 Amphitheatre Pkwy, Mountain View, CA',
  ],
  ['10 Downing St<br>London<br/>SW1A 2AA', '10 Downing St, London, SW1A 2AA'],
  [
    'Marks &amp; Spencer, 458 Oxford St, London',
    'Marks & Spencer, 458 Oxford St, London',
  ],
  ['Code Ninjas, 1234 Elm St, Dallas', '1234 Elm St, Dallas'],
  [
    'Room 204, 77 Massachusetts Ave, Cambridge, MA',
    '77 Massachusetts Ave, Cambridge, MA',
  ],
  ['77 Massachusetts Ave Room 204', '77 Massachusetts Ave'],
  [
    'Everest Room, 3rd floor, 25 Bank St, London E14 5JP',
    '25 Bank St, London E14 5JP',
  ],
  [
    '25 Bank St, London E14 5JP - Everest (Meeting Room)',
    '25 Bank St, London E14 5JP',
  ],
  ['Conference Room B at 500 Terry Francois Blvd', '500 Terry Francois Blvd'],
  ['Salle Monet, 12 avenue Foch, Paris', '12 avenue Foch, Paris'],
  [
    '東京都港区六本木6-10-1 森タワー 18階 第2会議室',
    '東京都港区六本木6-10-1 森タワー',
  ],
  [
    '서울특별시 강남구 테헤란로 152 22층 회의실',
    '서울특별시 강남구 테헤란로 152',
  ],
  [
    'Zoom or 88 Colin P Kelly Jr St, San Francisco',
    '88 Colin P Kelly Jr St, San Francisco',
  ],
  [
    'Hybrid: Friedrichstraße 43, 10117 Berlin und Teams',
    'Friedrichstraße 43, 10117 Berlin',
  ],
  ['Blue Bottle Coffee or Zoom', 'Blue Bottle Coffee'],
  ['Space Needle / Google Meet', 'Space Needle'],
  ['Science Museum; Microsoft Teams Meeting', 'Science Museum'],
  ['12 High St, Oxford 01865 496000', '12 High St, Oxford'],
  [
    'Kurfürstendamm 21, 10719 Berlin, Tel. 030/23125 000',
    'Kurfürstendamm 21, 10719 Berlin',
  ],
  [
    '5 rue Daunou, 75002 Paris, digicode 47B19, 3e étage',
    '5 rue Daunou, 75002 Paris',
  ],
  [
    'Rua Augusta, 1500 - São Paulo (11) 3123-4567',
    'Rua Augusta, 1500 - São Paulo',
  ],
  ['大阪市北区梅田3-1-1 TEL：０６－５５５５－０１２３', '大阪市北区梅田3-1-1'],
  ['18 Elm Road, gate code is 7731', '18 Elm Road'],
  [
    '18 Elm Road, Bristol. Lockbox 0425. Wifi password: correct horse',
    '18 Elm Road, Bristol',
  ],
  ['Götgatan 14, Stockholm, portkod 1954', 'Götgatan 14, Stockholm'],
  ['40 Bay St, Toronto (buzz 2207)', '40 Bay St, Toronto'],
  ['9 Pine Ave, Austin TX; contact lee@example.com', '9 Pine Ave, Austin TX'],
  [
    'Location: 30 Rockefeller Plaza, New York\nPhone: 212.555.0147',
    '30 Rockefeller Plaza, New York',
  ],
  [
    'Dishoom Shoreditch https://www.dishoom.com/shoreditch',
    'Dishoom Shoreditch',
  ],
  ['Lunch at Dishoom', 'Dishoom'],
  ['Passcode: 771204 | 1 Canada Square, London', '1 Canada Square, London'],
  [
    '1 Canada Square, London https://zoom.us/j/81234509876 pw tulip',
    '1 Canada Square, London',
  ],
  [
    '55 Water St, Brooklyn, pass\u200Bcode 90\u200B4417',
    '55 Water St, Brooklyn',
  ],
  ["Joe's Pizza (212) 555-0182", "Joe's Pizza"],
  ['Невский проспект, 28, тел. +7 812 555-01-23', 'Невский проспект, 28'],
  ['上海市黄浦区人民大道201号 电话13800138000', '上海市黄浦区人民大道201号'],
  ['Smith Hall Room 120', 'Smith Hall'],
  ['Hilton Garden Inn - Ballroom C', 'Hilton Garden Inn'],
  [
    '28/F, Two IFC, 8 Finance Street, Central, Hong Kong',
    '8 Finance Street, Central, Hong Kong',
  ],
  [
    'Plot 14, Sector 44, Gurugram, Haryana, PIN 122003',
    'Plot 14, Sector 44, Gurugram, Haryana',
  ],
  ['📍 Borough Market, London', 'Borough Market, London'],
  ['"The Shard", 32 London Bridge St', 'The Shard, 32 London Bridge St'],
  [
    'Apple Park Visitor Center\n10600 N Tantau Ave\nCupertino CA 95014\nUnited States',
    'Apple Park Visitor Center, 10600 N Tantau Ave, Cupertino CA 95014, United States',
  ],
  ['Frankfurt (Oder), Marktplatz 1', 'Frankfurt, Marktplatz 1'],
  [
    'Zoom Video Communications, 55 Almaden Blvd, San Jose',
    '55 Almaden Blvd, San Jose',
  ],
  ['Room & Board, 236 W 18th St, New York', '236 W 18th St, New York'],
  ['Rainbow Room, 30 Rockefeller Plaza', '30 Rockefeller Plaza'],
  ['The Virtual Reality Arcade, 4 King St', '4 King St'],
  [
    'Salle Pleyel, 252 Rue du Faubourg Saint-Honoré, Paris',
    '252 Rue du Faubourg Saint-Honoré, Paris',
  ],
  [
    '500 Boylston St, 14th Floor, Boston, MA 02116, Charles Conference Room',
    '500 Boylston St, Boston, MA 02116',
  ],
  [
    'Yosemite (10); 1455 Market St, San Francisco',
    '1455 Market St, San Francisco',
  ],
  [
    '1455 Market St, San Francisco; Yosemite; Zoom',
    '1455 Market St, San Francisco',
  ],
  [
    'Acme HQ, 12 Mill Lane, Cambridge & Teams',
    'Acme HQ, 12 Mill Lane, Cambridge',
  ],
  ['In person at 200 Park Ave or via Zoom', '200 Park Ave'],
  ['200 Park Ave Microsoft Teams Meeting', '200 Park Ave'],
  ['Microsoft Teams Meeting 200 Park Ave, New York', '200 Park Ave, New York'],
  [
    'Zoom ID 901 234 5678 pw 7712, or 14 Quay St, Auckland',
    '14 Quay St, Auckland',
  ],
  ['14 Quay St, Auckland / Zoom 9012345678 / kiwi2024', '14 Quay St, Auckland'],
  ['Passcode: Blue-Horse!; 60 Wall St, New York', '60 Wall St, New York'],
  ['60 Wall St, New York, NY 10005 212 555 0190', '60 Wall St, New York, NY'],
  ['60 Wall St (call 555-0190 on arrival)', '60 Wall St'],
  ['60 Wall St 555-0190', '60 Wall St'],
  [
    'Nørrebrogade 20, 2200 København N, 33 12 34 56',
    'Nørrebrogade 20, 2200 København N',
  ],
  ['Keizersgracht 609 020-5551234', 'Keizersgracht 609'],
  ['Via Roma 10, Torino - cell. 333 1234567', 'Via Roma 10, Torino'],
  [
    'Calle Mayor 5, Madrid. Tfno: 912 345 678. Clave portal 4471',
    'Calle Mayor 5, Madrid',
  ],
  [
    'Torstraße 1, Berlin (Türcode: 4471, bei Müller klingeln)',
    'Torstraße 1, Berlin',
  ],
  ['ул. Арбат, 10, домофон 25К4471', 'ул. Арбат, 10'],
  ['7 Oak Ct, Denver, CO - gate #4471', '7 Oak Ct, Denver, CO'],
  ['7 Oak Ct, Denver, code for the side gate is 4471', '7 Oak Ct, Denver'],
  ['7 Oak Ct, Denver, garage 4471', '7 Oak Ct, Denver'],
  ['7 Oak Ct, Denver 🔑 4471', '7 Oak Ct, Denver'],
  ['7 Oak Ct, Denver, PIN: 1 2 9 8', '7 Oak Ct, Denver'],
  ['7 Oak Ct\nPassword\nmarigold', '7 Oak Ct'],
  ['7 Oak Ct, Denver - entry code ROSEBUD', '7 Oak Ct, Denver'],
  ['7 Oak Ct Denver www.example.com', '7 Oak Ct Denver'],
  ['RSVP jo@example.co.uk - 3 Mill Rd, Ely', '3 Mill Rd, Ely'],
  [
    'Marriott Marquis, 780 Mission St, Conf# 88213907',
    'Marriott Marquis, 780 Mission St',
  ],
  ['서울 중구 세종대로 110 (02-555-0123)', '서울 중구 세종대로 110'],
  [
    '東京都新宿区西新宿2-8-1（Zoom併用 パスコード４４７１）',
    '東京都新宿区西新宿2-8-1',
  ],
  [
    '深圳市南山区深南大道10000号 腾讯会议 482913706 密码4471',
    '深圳市南山区深南大道10000号',
  ],
  [
    '<p>Town Hall</p><p>1 Market Pl, Reading</p><a href="https://example.org/x">Map</a>',
    'Town Hall, 1 Market Pl, Reading',
  ],
  [
    'https://zoom.us/j/9012345678;22 Bishopsgate, London',
    '22 Bishopsgate, London',
  ],
  ['22 Bishopsgate, London or Teams', '22 Bishopsgate, London'],
  [
    'Room 5, 22 Bishopsgate, London EC2N 4BQ',
    '22 Bishopsgate, London EC2N 4BQ',
  ],
  ['Microsoft Teams Meeting; Museumsinsel 1', 'Museumsinsel 1'],
  [
    'Stanford University, Gates Building, Room 104',
    'Stanford University, Gates Building',
  ],
  ['Level 5, 1 Martin Place, Sydney', '1 Martin Place, Sydney'],
  [
    'Teams Meeting ID: 231 445 667 889 Passcode: Xk3pQ9 | Hauptstr. 5, 69117 Heidelberg',
    'Hauptstr. 5, 69117 Heidelberg',
  ],
  ['Meeting Room 2, Leeds Central Library', 'Leeds Central Library'],
  ['Teams, Gateshead NE8 2PW', 'Gateshead NE8 2PW'],
  ['The Drawing Room, 12 Park Row, Leeds', '12 Park Row, Leeds'],
  ['Zoom; 11 W 53rd St, New York', '11 W 53rd St, New York'],
  [
    '11 W 53rd St, New York (also on Zoom: https://zoom.us/j/4829137061)',
    '11 W 53rd St, New York',
  ],
  ['11 W 53rd St, New York + Webex', '11 W 53rd St, New York'],
  [
    'Salle 3; Réunion Microsoft Teams; 35 Rue du Chevalier de la Barre, 75018 Paris',
    '35 Rue du Chevalier de la Barre, 75018 Paris',
  ],
  [
    'Собрание Microsoft Teams; Тверская ул., 7, Москва',
    'Тверская ул., 7, Москва',
  ],
  [
    'Riunione di Microsoft Teams; Via del Corso 12, Roma',
    'Via del Corso 12, Roma',
  ],
  ['オンライン または 東京都渋谷区神南2-2-1', '東京都渋谷区神南2-2-1'],
  [
    '200 Larkin St, San Francisco, Meeting ID 482 9137 0611, Passcode 8812',
    '200 Larkin St, San Francisco',
  ],
  [
    '200 Larkin St, San Francisco — host: ana@example.com',
    '200 Larkin St, San Francisco',
  ],
  ['200 Larkin St, Apt 5, buzzer 8812', '200 Larkin St, Apt 5'],
  ['200 Larkin St (alarm 8812, key under mat)', '200 Larkin St'],
  ['200 Larkin St [access code: 88-12-40]', '200 Larkin St'],
  [
    '200 Larkin St, San Francisco +1 415 555 0122',
    '200 Larkin St, San Francisco',
  ],
  [
    '200 Larkin St\nhttps://teams.microsoft.com/l/x\nPhone Conference ID: 482 913 706#',
    '200 Larkin St',
  ],
  ['Dr Lee (415) 555-0122, 450 Sutter St', '450 Sutter St'],
  ['415-555-0122 450 Sutter St, San Francisco', '450 Sutter St, San Francisco'],
  ['Gran Vía 28, Madrid (+34 910 00 00 00)', 'Gran Vía 28, Madrid'],
  [
    '10 rue Oberkampf Paris code 88A12 interphone Durand',
    '10 rue Oberkampf Paris',
  ],
  [
    'Hybrid - Royal Society, 6-9 Carlton House Terrace, London / MS Teams',
    '6-9 Carlton House Terrace, London',
  ],
  ['Royal Albert Hall and online', 'Royal Albert Hall'],
  ['Barbican Centre (Frobisher Room 2)', 'Barbican Centre'],
  [
    '450 Serra Mall, Bldg 200, Rm 305, Stanford, CA',
    '450 Serra Mall, Bldg 200, Stanford, CA',
  ],
  ['450 Sutter St wifi pass hunter2', '450 Sutter St'],
  ['450 Sutter St, guest pass: Daffodil', '450 Sutter St'],
  ['450 Sutter St, Zoom pass daffodil', '450 Sutter St'],
  ['450 Sutter St, p/w daffodil', '450 Sutter St'],
  ['450 Sutter St, keycode 8812*', '450 Sutter St'],
  ['450 Sutter St, use 8812 to get in', '450 Sutter St'],
  ['450 Sutter St, dial 8812 at the Bush St gate', '450 Sutter St'],
  ['450 Sutter St, punch in 8812 at the Bush St door', '450 Sutter St'],
  ['450 Sutter St/Zoom', '450 Sutter St'],
  ['450 Sutter St, 88124077', '450 Sutter St'],
])('%j is looked up as %j', (field, query) => {
  expect(read(field)).toEqual({ kind: 'search', query });
});
