import type { sharing as english } from './en';

export const sharing: typeof english = {
  role: {
    viewer: 'Ansehen',
    contributor: 'Mitwirken',
    they: {
      viewer: 'Darf ansehen und zuhören.',
      contributor:
        'Darf auch Erinnerungen aufhängen und die eigenen ändern. Diese belegen Ihren Speicherplatz.',
    },
    you: {
      viewer: 'Sie dürfen ansehen und zuhören.',
      contributor: 'Sie dürfen ansehen, zuhören und eigene Erinnerungen aufhängen.',
    },
  },
  access: {
    title: 'Gäste',
    of: 'Gäste im Raum {{room}}',
    private: 'Nur Sie',
    intro:
      'Wen Sie in „{{room}}“ einladen, sieht alles, was dort hängt, mit Geschichten und Namen. Ihre anderen Räume bleiben verschlossen.',
    list: 'Wer eintreten darf',
    nobody: 'Noch ist niemand eingeladen.',
    inviteSomeone: 'Jemanden einladen',
    mayDo: 'Was darf diese Person?',
    email: 'E-Mail-Adresse des Gastes',
    send: 'Einladung senden',
    showQr: 'QR-Code zeigen',
    qr: 'QR-Code',
    state: {
      accepted: 'Hat angenommen',
      pending: 'Eingeladen, bis {{date}}',
      expired: 'Einladung abgelaufen',
    },
    delivery: {
      mail: 'Die Einladung an {{email}} ist unterwegs.',
      terminal:
        'Dieser Server verschickt keine E-Mails: Die Einladung steht nur in seinem Terminal. Geben Sie den Link selbst an {{email}} weiter.',
      none: 'Es wurde keine neue E-Mail gesendet, da {{email}} gerade mehrere bekommen hat. Die Einladung erscheint nach der Anmeldung, oder Sie geben den Link weiter.',
    },
    reach: {
      computer:
        'Dieser Link öffnet sich nur auf dem Computer, auf dem der Palast läuft. Anderswo kann ihn niemand nutzen. Bitten Sie die Person, die ihn eingerichtet hat, ihn für Ihr Heimnetz oder das Internet zu öffnen.',
      home: 'Dieser Link öffnet sich nur in Ihrem Heimnetz.',
    },
    scan: 'Lassen Sie diesen Code mit der Kamera eines Handys scannen. Er gilt nur einmal, für die Person, die zuerst annimmt.',
    onlyFor: 'Dieser Link gilt nur für {{email}}.',
    share: 'Link teilen',
    copy: 'Link kopieren',
    copied: 'Der Link ist kopiert',
    notShared: 'Das hat hier nicht geklappt. Markieren Sie den Link oben und kopieren Sie ihn.',
    message: 'Ich lade dich in den Raum „{{room}}“ in unserem Erinnerungspalast ein.',
    renew: 'Einladung erneuern',
    revoke: 'Diesen Gast entfernen',
    withdraw: 'Einladung zurückziehen',
    revokeQuestion: '{{name}} entfernen?',
    revokeConsequence:
      'Der Raum schließt sich für diesen Gast sofort. Was schon aufgehängt wurde, bleibt darin.',
    withdrawQuestion: 'Die Einladung zurückziehen?',
    withdrawConsequence: 'Der Link gilt dann sofort nicht mehr.',
    revoked: '{{name}} kann nicht mehr eintreten.',
    withdrawn: 'Die Einladung ist zurückgezogen.',
    cancel: 'Abbrechen',
  },
  audience: {
    more: '{{names}} und noch {{number}}',
    short: 'Geteilt mit {{names}}',
    owner: 'Was in „{{room}}“ hängt, ist sichtbar für: {{names}}.',
    visitor: 'Was in „{{room}}“ hängt, sehen {{owner}} und alle, die dorthin eingeladen sind.',
  },
  invitation: {
    title: 'Sie sind eingeladen',
    signIn: 'Melden Sie sich an, um Ihre Einladung zu sehen. Sie brauchen keinen eigenen Palast.',
    from: '{{name}} lädt Sie zu einem Spaziergang durch Erinnerungen ein.',
    palace: 'Palast',
    nameHint: 'Damit {{name}} weiß, wer Sie sind.',
    accept: 'Annehmen',
    decline: 'Ablehnen',
    acceptAll: 'Alle Einladungen annehmen',
    others: 'Sie sind auch eingeladen in: {{rooms}}.',
    askAgain: 'Bitten Sie um eine neue Einladung',
    expired:
      '{{name}} hat Sie in den Raum „{{room}}“ in „{{palace}}“ eingeladen, aber das ist mehr als {{days}} Tage her.',
    unusable: 'Diese Einladung lässt sich nicht nutzen',
    cutShort:
      'Vielleicht ist der Link unvollständig. Öffnen Sie ihn erneut aus der Nachricht, oder bitten Sie um eine neue Einladung.',
    otherAddress: 'Diese Einladung gilt für eine andere Adresse',
    signedInAs:
      'Sie sind als {{email}} angemeldet. Melden Sie sich mit der Adresse an, an die die Einladung ging.',
    switch: 'Mit anderer Adresse anmelden',
    waiting: 'Einladungen',
    rowFrom: 'Einladung von {{name}}',
  },
  visiting: {
    sharedBy: 'Mit Ihnen geteilt von {{name}}',
    leave: 'Verlassen',
    leaveRoom: 'Raum {{room}} verlassen',
    leaveQuestion: '„{{room}}“ verlassen?',
    leaveConsequence:
      'Um wiederzukommen, brauchen Sie eine neue Einladung. Was Sie aufgehängt haben, bleibt im Raum.',
    leaveConfirm: 'Den Raum verlassen',
    stay: 'Bleiben',
    left: 'Sie haben „{{room}}“ verlassen.',
    createOwn: 'Einen eigenen Palast bauen',
    noNeed:
      'Nur zu Besuch? Dann brauchen Sie keinen Palast. Einladungen für {{email}} erscheinen hier von selbst.',
    onlyLooking: 'Hier dürfen Sie sich umsehen, aber nichts aufhängen.',
    roomFull:
      'Dieser Raum ist voll. Wählen Sie einen anderen, oder bitten Sie den Eigentümer des Palasts um einen neuen.',
  },
};
