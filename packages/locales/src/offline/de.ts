import type { offline as english } from './en';

export const offline: typeof english = {
  offline: {
    note: 'Keine Verbindung',
    smallerCopy: 'Keine Verbindung: Dies ist eine kleinere Kopie',
    noPicture:
      'Dieses Foto ist nicht auf diesem Gerät. Es erscheint, sobald die Verbindung wieder da ist.',
    noPreview:
      'Dieses Gerät kann die Datei nicht anzeigen. Sie erscheint, sobald sie hochgeladen ist.',
    video: 'Keine Verbindung. Das Video lässt sich abspielen, sobald sie wieder da ist.',
    voice:
      'Keine Verbindung. Die Sprachnotiz lässt sich abspielen, sobald die Verbindung wieder da ist.',
    search: 'Keine Verbindung. Sobald sie wieder da ist, können Sie suchen.',
  },
};
