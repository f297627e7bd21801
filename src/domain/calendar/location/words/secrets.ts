// Words that announce a password, a code or a phone number.

import { anyOf } from './anyOf';

/** Whatever follows is secret, digits or not. */
export const PASSWORD_LABEL = anyOf(`
  pass code, pass word, pass phrase, passwd, pwd, pw, p/w, *passwort, *kennwort
  kenncode, mot de passe, mdp, code secret, contraseña, senha, palavra passe
  *wachtwoord, lösenord, passord, adgangskode, salasana, hasło, heslo, jelszó
  şifre*, parola, kata sandi, mật khẩu, пароль, סיסמה, סיסמא, كلمة المرور
  كلمة السر, पासवर्ड, पासकोड, รหัสผ่าน, パスコード, パスワード, 暗証番号, 密码, 密碼, 口令
  비밀번호, 비번, 암호
`);

/** A number that follows within a few words is secret. */
export const CODE_LABEL = anyOf(`
  *code, codes, *kode, *kod, kodu, *koodi, código, codice, codi, cód., clave, pin
  meeting id, meeting number, meeting no, conference id, conf id, webinar id
  besprechungs id, vergadering id, identifiant, key pad, lock box, key safe
  key box, buzzer, intercom, interphone, citofono, combination, confirmation
  conf #, booking ref*, код, домофон, пин, идентификатор, κωδικός, קוד, رمز, कोड, รหัส
  コード, 会议号, 會議號, 门禁, 验证码, 코드
`);

/** Common in names too, so only a number straight after them is secret. */
export const LOCK_LABEL = anyOf(`
  pass, pc, key, door, gate, lock, alarm, access, entry, buzz, combo, token, ref
  booking, reservation, ticket, host, participant, porte, puerta, portal, tür
`);

export const POSTCODE_LABEL = anyOf(`
  zip code, post code, postal code, code postal, código postal, codice postale
  kod pocztowy, posta kodu
`);

export const PHONE_LABEL = anyOf(`
  tel, tél, telephone, telefon*, telefoon, tlf, tfno, fone, phone, ph, mobile
  mob, mobil, móvil, cell, cel, celular, handy, portable, fax, call, text, sms
  dial, dial in, ext, extension, durchwahl, ramal, тел, телефон, τηλ, טל, טלפון
  هاتف, फोन, โทร, 電話番号, 電話, 电话, 手机, 内線, 전화, 연락처
`);
