// Words that name no place by themselves, though names may contain them.

import { anyOf } from './anyOf';

const CHOICES = `
  or, and, also, plus, oder, und, ou, et, o, y, e, of, eller, och, og, lub, или
  и, または, および, 或者, 或, 또는
`;

/** Joins a place to another way of attending. */
export const CHOICE = `(?:${anyOf(CHOICES)}|[&+/])`;

export const LITTLE_WORD = anyOf(`${CHOICES}
  the, a, an, my, our, his, her, their, me, us, at, in, on, to, by, for, from
  via, over, is, if, as, this, only, no, not, both, either, le, la, les, l', d'
  un, une, du, de, des, au, en, sur, par, dans, chez, mon, moi, el, los, las, del
  al, mi, por, em, na, do, da, pelo, il, di, su, della, der, die, das, dem, im
  am, bei, beim, zu, per, über, auf, vor, mein, meinem, mir, het, op, bij, på, i
  w, в, на, по, у, через, の, にて
`);

/** Said of a meeting, wherever it is. */
export const MEETING_WORD = anyOf(`
  meeting, meetings, meet, mtg, conference, video, audio, voice, web, internet
  digital, chat, huddle, hangout, signal, chime, line, link, links, url, join
  see, click, here, there, below, above, attached, details, description, notes, info
  agenda, calendar, id, number, tap, mobile, cell, toll free, option, optional
  available, backup, live, in person, on site, off site, face to face, f2f, none
  specified, given, provided, required, needed
  null, undefined, nil, na, pending, later, various, multiple, same, usual, other
  all day, busy, private, personal, team, weekly, daily, sync, stand up, catch up
  review, interview, event, session, class, appointment, breakfast, brunch, lunch
  dinner, drinks, location, locations, address, venue, map, maps, google maps
  gps, coordinates, directions, website, tickets, réunion, lien, présentiel, sur place, reunión
  enlace, presencial, reunião, riunione, presenza, besprechung, termin, präsenz
  ort, vergadering, overleg, möte, møte, møde, kokous, spotkanie, schůzka
  toplantı*, rapat, собрание, встреча, конференция, ссылка, нет
  会議, ミーティング, 打ち合わせ, 対面, なし, 会议, 會議, 线下, 无, 회의, 미팅, 없음
`);

/** Everyone has one, so only a saved place of that name says where it is. */
export const EVERYDAY_PLACE = anyOf(`
  home, house, place, flat, apartment, work, workplace, office, offices, hq
  headquarters, head office, desk, site, client, customer, school, daycare
  nursery, gym, dentist, doctor, doctors, gp, vet, barber, hairdresser, kitchen
  canteen, cafeteria, lobby, reception, foyer, atrium, lounge, auditorium, lab
  basement, rooftop, garage, car, car park, parking, parking lot, upstairs
  downstairs, inside, outside, main, front, back, side, rear, door, gate, spot
  entry, entrance, knock, access, security, alarm, town, downtown, mum, mom, dad, parents, grandma
  maison, domicile, bureau, travail, cantine, accueil, casa, oficina, trabajo
  despacho, escritório, trabalho, ufficio, lavoro, sede, gimnasio, palestra
  zuhause, hause, daheim, büro, arbeit, kantine, küche, empfang, home office
  thuis, kantoor, werk, hemma, hjemme, kontor, kontoret, koti, toimisto, domu
  biuro, praca, ev, ofis, kantor, rumah, дом, дома, офис, офисе, работа, работе
  σπίτι, γραφείο, בית, בבית, משרד, במשרד, المنزل, البيت, المكتب, घर, ऑफिस, บ้าน
  自宅, 自席, 会社, 本社, 社内, 職場, オフィス, 食堂, 学校, 在家, 家, 公司, 집, 회사, 사무실
`);
