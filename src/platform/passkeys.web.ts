import type {
  PublicKeyCredentialCreationOptionsJSON as Making,
  PublicKeyCredentialRequestOptionsJSON as Proving,
} from '@simplewebauthn/browser';

import type { Authenticator, NoPasskey } from './passkey-types';

/** Browsers do not tell cancelling from having no passkey, or from waiting too long. */
function explain({ name }: Error): NoPasskey {
  if (name === 'NotAllowedError' || name === 'AbortError') return 'cancelled';
  return name === 'InvalidStateError' ? 'passkey_exists' : 'passkey_failed';
}

export const authenticator: Authenticator = {
  worksWith: ({ relyingParty }) =>
    'PublicKeyCredential' in window && relyingParty === location.hostname,

  async make(options) {
    const { startRegistration } = await import('@simplewebauthn/browser');
    return startRegistration({ optionsJSON: options as Making }).catch(explain);
  },

  async prove(options) {
    const { startAuthentication } = await import('@simplewebauthn/browser');
    return startAuthentication({ optionsJSON: options as Proving }).catch(explain);
  },
};
