// The random id that the store sees in place of the user, kept in the keychain.

import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import uuid from 'react-native-uuid';

const KEYCHAIN_ITEM = { service: 'app.doorcue.anonId' };

/** Made on first use. A keychain that cannot be read rejects, and keeps its id. */
export async function readAnonId(): Promise<string> {
  const stored = await getGenericPassword(KEYCHAIN_ITEM);
  if (stored) return stored.password;

  const anonId = uuid.v4();
  await setGenericPassword('anonId', anonId, KEYCHAIN_ITEM);
  return anonId;
}
