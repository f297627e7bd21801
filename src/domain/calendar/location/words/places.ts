// Words that show that text names a street or a venue.

import { anyOf } from './anyOf';

/** These follow the street's name. */
export const STREET_ENDING = anyOf(`
  street, st, road, rd, avenue, ave, boulevard, blvd, drive, dr, lane, ln, way
  place, pl, square, sq, court, ct, terrace, crescent, close, circle, cir, row
  highway, hwy, parkway, pkwy, freeway, expressway, turnpike, pike, trail, loop
  broadway, plaza, parade, quay, wharf, embankment, esplanade, mews, grove, hill
  gardens, walk, alley, yard, circus, marg, nagar, salai
  *straße, *strasse, *str, *weg, *platz, *gasse, *allee, *damm, *ufer, *markt
  *chaussee, *graben, *insel, *steig, *straat, *laan, *plein, *gracht, *kade, *singel, *dijk
  *gatan, *gata, *vägen, *torget, *gade, *vej, *plads, *veien, *katu, *intie
  utca, út, tér, körút, caddesi, cad, cd, sokak, sokağı, sk, bulvarı, meydanı
`);

/** These come before it. */
export const STREET_OPENING = anyOf(`
  rue, avenue, av, boulevard, bd, place, quai, chemin, allée, impasse, cours
  route, calle, avenida, avda, paseo, plaza, carrera, cra, camino, carretera
  calzada, carrer, passeig, plaça, rambla, rua, praça, alameda, estrada, rodovia
  travessa, largo, via, viale, piazza, piazzale, corso, vicolo, strada, platz
  bulevardul, calea, ul, ulica, aleja, aleje, plac, náměstí, třída, trg
  улица, ул, проспект, просп, площадь, переулок, набережная, наб, шоссе, бульвар
  вулиця, вул, площа, οδός, λεωφόρος, λεωφ, πλατεία, רחוב, שדרות, דרך, כיכר
  شارع, طريق, ميدان, خیابان, मार्ग, रोड, jalan, jl, đường, phố, soi, ถนน, ซอย
`);

/** Venues that have rooms of their own. */
export const INSTITUTION = anyOf(`
  *hotel, inn, motel, hostel, resort, *museum, gallery, library, hospital, clinic
  surgery, practice, dental, medical, university, college, school, academy
  institute, campus, *center, centre, church, chapel, cathedral, mosque, temple
  synagogue, *theater, theatre, cinema, club, stadium, arena, airport, embassy
  observatory, planetarium, conservatory, arboretum, coliseum, amphitheater
  amphitheatre, playhouse, racecourse, infirmary, hospice, cemetery, consulate
  courthouse, bank, inc, ltd, llc, llp, gmbh, musée, bibliothèque, hôpital
  clinique, université, école, lycée, église, mairie, aéroport, museo, museu
  biblioteca, clínica, universidad*, università, colegio, escuela, escola, scuola
  ospedale, centro, teatro, iglesia, igreja, chiesa, estadio, aeropuerto
  aeroporto, *bibliothek, *bibliotheek, *klinik*, *krankenhaus, *ziekenhuis
  *praxis, universit*, *schule, *zentrum, *centrum, *kirche, *kerk, *stadion
  *museet, flughafen, rathaus, музей, театр, университет, школа, больница
  библиотека, центр, гостиница, отель, аэропорт, μουσείο, müzesi, מוזיאון, מלון
  فندق, مستشفى, جامعة, متحف, مطار, مركز, होटल, अस्पताल, โรงแรม, โรงพยาบาล
  ホテル, 大学, 大學, 病院, 医院, 醫院, センター, フォーラム, ビル, 館, 馆, 酒店, 大厦
  大廈, 大樓, 中心, 空港, 机场, 호텔, 대학교, 병원, 센터, 빌딩, 공항, 박물관, 도서관
`);

/** Venues after which an office might also name a room. */
export const LANDMARK = anyOf(`
  *park, garden, tower, towers, bridge, house, hall, building, palace, castle
  abbey, station, terminal, pier, harbour, harbor, marina, beach, zoo, aquarium
  market, mall, store, shop, studio, studios, salon, spa, gym, fitness, pool
  field, farm, opera, *café, caffè, coffee, restaurant, bar, pub, tavern, arms
  grill, bistro, brasserie, diner, deli, bakery, brewery, pizza, pizzeria, sushi
  steakhouse, pharmacy, gare, parc, jardin, palais, château, tour, estación
  estação, stazione, parque, parco, palacio, palazzo, torre, mercado, galleria
  restaurante, ristorante, trattoria, osteria, *bahnhof, hbf, *halle, *haus
  *turm, schloss, centraal, вокзал, парк, кафе, ресторан, برج, مول
  駅, 公園, 公园, タワー, ヒルズ, ドーム, 神社, 寺, 店, 站, 广场, 廣場, 공원, 타워, 역
`);

/** Businesses, though they sound like a part of a building. */
export const ROOM_AS_BUSINESS = anyOf(`
  tea room, coffee room, tap room, tasting room, escape room, pump room
  grill room, wine room, music room, show room, salle des fêtes, sala de fiestas
`);

/** Towns whose names hold a word that would otherwise be taken out. */
export const MISLEADING_TOWN = anyOf('bergen op zoom, la tour du pin');

export const US_STATE = anyOf(`
  al, ak, az, ar, ca, co, ct, de, dc, fl, ga, hi, id, il, in, ia, ks, ky, la, me
  md, ma, mi, mn, ms, mo, mt, ne, nv, nh, nj, nm, ny, nc, nd, oh, ok, or, pa, pr
  ri, sc, sd, tn, tx, ut, vt, va, wa, wv, wi, wy, alabama, alaska, arizona
  arkansas, california, colorado, connecticut, delaware, florida, georgia, hawaii
  idaho, illinois, indiana, iowa, kansas, kentucky, louisiana, maine, maryland
  massachusetts, michigan, minnesota, mississippi, missouri, montana, nebraska
  nevada, new hampshire, new jersey, new mexico, new york, carolina, dakota, ohio
  oklahoma, oregon, pennsylvania, rhode island, tennessee, texas, utah, vermont
  virginia, washington, wisconsin, wyoming
`);

/** Before a colon, these say that the place comes next. */
export const PLACE_LABEL = anyOf(`
  address, location, venue, where, place, in person, on site, adresse, lieu, ort
  treffpunkt, dirección, lugar, ubicación, endereço, local, indirizzo, luogo
  adres, locatie, adress, plats, адрес, место, כתובת, العنوان
  住所, 場所, 会場, 地址, 地点, 地點, 주소, 장소
`);
