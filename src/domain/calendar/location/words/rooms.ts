// Words for the parts of a building.

import { anyOf } from './anyOf';

/** A room, with or without a name or number. */
export const ROOM = anyOf(`
  room, conference room, conf room, conf. room, conf rm, meeting room
  mtg room, mtg rm, board room, class room, ball room, break room, training room
  seminar room, huddle room, huddle space, meeting space, meeting pod
  phone booth, lecture hall, lecture theatre, lecture theater
  salle, salle de réunion, salle de conférence, amphi, sala, sala de reuniones
  sala de juntas, sala de reunião, sala de reuniões, sala riunioni, saletta
  salón de actos, aula, raum, *sraum, *zraum, *rraum, *graum, *enraum, *ktraum
  *zimmer, *saal, *zaal, *kamer, *ruimte, *srum, møterom, *lokale, *huone, salka
  zasedačka, místnost, tárgyaló, toplantı odası, toplantı salonu, ruang, ruangan
  phòng họp, переговорн*, переговорка, комната, кімната, кабинет, аудитория
  конференц зал, αίθουσα, חדר, غرفة, قاعة, اتاق, कक्ष, कमरा, ห้อง
  会議室, 応接室, 教室, 研修室, ルーム, 号室, 会议室, 會議室, 会议厅, 办公室, 회의실, 강의실, 세미나실
`);

/** A room only when a number or letter follows. */
export const NUMBERED_ROOM = anyOf(`
  rooms, rm, conf, conference, cr, office, desk, pod, booth, cubicle, lab, huddle
  table, auditorium, breakout, bureau, büro, oficina, despacho, ufficio, stanza
  rum, rom, lokaal, pokój, oda, phòng, каб, ауд, офис, оф, зал
`);

export const FLOOR = anyOf(`
  floor, flr, level, lvl, étage, stock, stockwerk, og, obergeschoss, piso, planta
  andar, piano, verdieping, våning, etasje, kerros, piętro, patro, emelet, kat
  lantai, tầng, этаж, поверх, όροφος, קומה, الطابق, ชั้น
`);

export const FLOOR_NAME = anyOf(`
  ground, first, second, third, fourth, fifth, sixth, seventh, eighth, ninth
  tenth, top, lower, upper, premier, deuxième, troisième, erste*, zweite*
  dritte*, primer*, segund*, tercer*, primo, secondo, terzo
`);

/** With a number or letter, these belong in an address but are none alone. */
export const UNIT = anyOf(`
  suite, ste, unit, apt, apartment, flat, building, bldg, block, wing, hall, gate
  studio, bâtiment, bât, gebäude, geb, haus, edificio, bloco, gebouw, no, nr, n°
  дом, д, корпус, корп, стр, кв
`);

/** What booking systems note in brackets after a room's name. */
export const ROOM_FACILITY = anyOf(`
  vc, gvc, vtc, av, tv, mtr, projector, whiteboard, seats, seater, people
  persons, person, ppl, pax, p, cap, capacity, personen, plätze, places, personas
`);
