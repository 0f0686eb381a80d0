import { Platform } from 'react-native';
import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';

import type { Authenticator, NoPasskey } from './passkey-types';
import { connection } from './server';

/** Taken from the address and not from the reply, or one server could ask for another's passkey. */
const serverName = async (): Promise<string> =>
  (await connection()).address.replace(/^https?:\/\/|:\d+$/g, '');

function explain({ error }: PasskeyError): NoPasskey {
  if (error === 'UserCancelled') return 'cancelled';
  return error === 'CredentialAlreadyExists' ? 'passkey_exists' : 'passkey_failed';
}

export const authenticator: Authenticator = {
  worksWith: ({ relyingParty, phones }) =>
    !!relyingParty && phones.some(phone => phone === Platform.OS) && Passkey.isSupported(),

  async make(options) {
    const request = options as PasskeyCreateRequest;
    const rp = { ...request.rp, id: await serverName() };
    return Passkey.create({ ...request, rp }).catch(explain);
  },

  async prove(options) {
    const rpId = await serverName();
    return Passkey.get({ ...(options as PasskeyGetRequest), rpId }).catch(explain);
  },
};
