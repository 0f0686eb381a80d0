import { isIP } from 'node:net';

import type { PasskeyTerms } from '@palace/domain';

import type { Config } from '../infra/config';
import { Refusal } from '../infra/refusal';
import type { Services } from '../services';

export interface RelyingParty {
  id: string;
  origins: string[];
}

export function passkeyTerms({ addresses, config }: Services, host: string): PasskeyTerms {
  const { hostname } = new URL(addresses.originFor(host));
  // Apple and Google fetch the association files, so only a public server can vouch for an app.
  const isVouched = {
    android: config.androidCertificates.length > 0,
    ios: !!config.appleTeamId,
  };
  return {
    relyingParty: isIP(hostname.replace(/[[\]]/g, '')) ? null : hostname,
    phones: (['android', 'ios'] as const).filter(phone => config.publicUrl && isVouched[phone]),
  };
}

const androidOrigin = (fingerprint: string): string =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString(
    'base64url',
  )}`;

/** `host` only chooses among the server's own addresses. */
export function relyingPartyAt(services: Services, host: string): RelyingParty {
  const { relyingParty: id, phones } = passkeyTerms(services, host);
  if (!id) throw new Refusal('passkey_failed', 'Passkeys need a host name, not an IP address.');
  const origins = [services.addresses.originFor(host)];
  if (phones.includes('ios')) origins.push(`https://${id}`);
  if (phones.includes('android'))
    origins.push(...services.config.androidCertificates.map(androidOrigin));
  return { id, origins };
}

export function androidAssociation({ androidCertificates, phoneAppId }: Config): object[] {
  return androidCertificates.map(fingerprint => ({
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: phoneAppId,
      sha256_cert_fingerprints: [fingerprint],
    },
  }));
}

export function appleAssociation({ appleTeamId, phoneAppId }: Config): object {
  const apps = appleTeamId ? [`${appleTeamId}.${phoneAppId}`] : [];
  return {
    applinks: { details: [{ appIDs: apps, components: [{ '/': '/app/*' }] }] },
    webcredentials: { apps },
  };
}
