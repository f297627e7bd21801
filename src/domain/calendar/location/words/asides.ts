// Words that say how a meeting is held, that its place is not known, or what to
// do on arrival. Text around one is a place only if it shows that it is.

import { anyOf } from './anyOf';

const SERVICES = `
  zoom, zoomgov, teams, microsoft teams, ms teams, google meet, g meet
  google hangout*, hangouts, google duo, webex, cisco webex, skype, face time
  skype for business, lync, whats app, telegram, viber, we chat, messenger, slack
  discord, go to meeting, go to webinar, bluejeans, jitsi, whereby, amazon chime
  ringcentral, dialpad, big blue button, adobe connect, zoho meeting, livestorm
  gather town, streamyard, youtube, twitch, facebook live, voov, dingtalk, feishu
  tencent meeting, зум, скайп, телемост, זום, زوم, ズーム, 腾讯会议, 騰訊會議, 钉钉
  飞书, 微信, 카카오톡, 줌
`;

const REMOTE = `
  on line, virtual*, virtuel*, virtueel, remote, remotely, remoto, remota, hybrid*
  híbrid*, webinar*, webinaire, webcast, live stream*, visio
  telecon, telehealth, telko, phone, phone call, call
  calls, calling, concall, dial, dial in, telephone, téléphonique, telefon, teléfono
  telefone, telefonisch*, telefonat*, telefonicznie, conference bridge, audio bridge
  telefoon, appel
  anruf, einwahl*, llamada, chamada, ligação, chiamata, en ligne, à distance
  distanciel, télétravail, en línea, a distancia, teletrabajo, a distanza, zdalnie
  på distans, digitalt, etä, etäkokous, verkossa, çevrimiçi, uzaktan, trực tuyến
  wfh, from home, ooo, out of office, онлайн, удал*нно, дистанционно, звонок
  созвон, телефон*, видео*, διαδικτυακ*, τηλεδιάσκεψη, אונליין, מקוון, טלפון, טלפונית
  عن بعد, عبر الإنترنت, أونلاين, اونلاين, مكالمة, آنلاین, ऑनलाइन, ออนไลน์
  オンライン, リモート, ウェブ会議, web会議, テレビ会議, ビデオ, 電話, 在宅, テレワーク
  线上, 線上, 在线, 远程, 遠端, 视频, 視訊, 电话, 网络会议, 온라인, 화상, 비대면, 전화, 재택
`;

const UNDECIDED = `
  tbd, tbc, tba, t.b.d, t.b.c, t.b.a, n/a, n.a, to be, to follow, yet, soon, to come, not set
  not applicable, not specified, not sure, no location, unknown, undecided
  somewhere, anywhere, everywhere, nowhere, elsewhere, wherever
  à définir, à confirmer, à déterminer, à préciser
  à venir, por definir, por confirmar, por determinar, a confirmar, a combinar
  pendiente, da definire, da confermare, noch, wird, folgt, unbekannt, n.v.t
  n.t.b, nader te, nog te, volgt, meddelas, do ustalenia, уточня*, не указано
  未定, 未確定, 調整中, 待定, 待确认, 另行通知, 미정, 추후
`;

const NOTES = `
  please, pls, ask for, ask at, bring, will be, will send, you, your, we, with
  check in, sign in, use
  enter, entrance on, entrance at, entrance via, punch in
  buzz, press, ring the, ring bell, doorbell, rsvp, register to
  wi fi
  wlan, contact, e mail, attn, organiser, organizer, hosted by, invite, invitation
  bitte, siehe, klingel*, eingang, kontakt, voir, sonner, sonnez, demander
  preguntar, contacto, contato
`;

// Many languages write these as one word: "Teamsmöte", "videollamada".
const MEDIUM = 'zoom|teams|skype|webex|online|video|visio|web|tele|telefon';
const SESSION =
  'meeting|visit|consult[a-z]*|call|chat|link|[ck]onf[a-z]*|termin|besprechung|vergadering|bellen|m[oø][td]e|llamada|chamada|chiamata';

export const ASIDE = `(?:\\b(?:${MEDIUM})[ -]?(?:${SESSION})\\b|${anyOf(SERVICES + REMOTE + UNDECIDED + NOTES)})`;
