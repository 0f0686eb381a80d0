import type { links as english } from './en';

export const links: typeof english = {
  links: {
    otherTitle: 'Dieser Link führt zum folgenden Server',
    onlyIfKnown:
      'Verwenden Sie ihn nur, wenn es der Server Ihrer Familie ist. Er erhält Ihre E-Mail-Adresse und alles, was Sie hinzufügen.',
    signOutFirst:
      'Sie sind bei einem anderen Server angemeldet. Um diesem Link zu folgen, melden Sie sich in den Einstellungen ab und öffnen Sie ihn erneut.',
    useServer: 'Diesen Server verwenden',
    ignore: 'Link ignorieren',
    ownServer: 'Meine Familie hat einen eigenen Server',
    openInApp: 'In der App öffnen',
    certificateText:
      'Für einen Server zu Hause muss dieses Gerät im selben WLAN sein und dem Zertifikat des Servers vertrauen. Bitten Sie die Person, die ihn eingerichtet hat, um Hilfe beim Installieren.',
    certificate: 'Zertifikat laden',
  },
};
