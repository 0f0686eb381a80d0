import { placeOfData } from '../infra/config';
import { renderANSI } from 'uqr';

import type { HomeNetwork } from '../lan/home-network';
import type { RunningServer } from '../server';

function homeNetworkNotice(
  { origins: [origin], certificateUrl, fingerprint }: HomeNetwork,
  link = origin,
): string {
  return `
On a tablet or phone on the same Wi-Fi, scan this or open ${link}

${renderANSI(link, { border: 2 })}

The first time, the device warns that it does not know this computer. To end that,
install ${certificateUrl} on it and trust it (docs/hosting.md has the steps).
Its SHA-256 fingerprint is ${fingerprint}`;
}

export function startNotice({
  url,
  homeNetwork,
  isFirstStart,
  services: { config, mailer },
}: RunningServer): string {
  return [
    `Family Memory Palace is open at ${
      config.publicUrl ? `${config.publicUrl} (through ${url})` : url
    }`,
    `  Data: ${placeOfData(config)}\n  Key:  ${config.keyFile}`,
    isFirstStart &&
      'The data can be read only with that key. Back up both with "memory-palace backup".',
    mailer.delivery === 'terminal' &&
      'No mail server is set (SMTP_URL), so sign-in mails are printed here.',
    homeNetwork && homeNetworkNotice(homeNetwork),
  ]
    .filter(Boolean)
    .join('\n');
}

export function demoNotice(
  { homeNetwork }: RunningServer,
  [link, tabletLink]: string[],
  email: string,
): string {
  return `The demo palace is open. Its pictures are generated, and its titles and dates are made up.
All that is in it, and all that you add, is removed when you stop it (Ctrl-C).

  ${link}

That link signs in once. To come in again, enter ${email}; the mail is printed here.${
    homeNetwork ? `\n${homeNetworkNotice(homeNetwork, tabletLink)}` : ''
  }`;
}
