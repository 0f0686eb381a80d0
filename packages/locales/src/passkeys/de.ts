import type { passkeys as english } from './en';

export const passkeys: typeof english = {
  passkeys: {
    title: 'Passkeys',
    hint: 'Anmelden, ohne auf eine E-Mail zu warten.',
    about:
      'Mit einem Passkey melden Sie sich so an, wie Sie Ihr Gerät entsperren: mit Finger, Gesicht oder Code. Per E-Mail geht es weiterhin.',
    none: 'Noch kein Passkey',
    noneHint: 'Fügen Sie einen Passkey nur auf Ihrem eigenen Gerät hinzu.',
    add: 'Passkey hinzufügen',
    ready: 'Ihr Passkey ist für die nächste Anmeldung bereit.',
    added: 'Hinzugefügt am {{when}}',
    used: 'Zuletzt benutzt am {{when}}',
    unused: 'Noch nicht benutzt',
    removeQuestion: 'Diesen Passkey entfernen?',
    removeConsequence:
      'Er öffnet Ihr Konto dann nicht mehr, und Ihre anderen Geräte werden abgemeldet. Per E-Mail können Sie sich weiterhin anmelden.',
    notHere: 'Auf diesem Gerät oder unter dieser Adresse lässt sich kein Passkey hinzufügen.',
    signIn: 'Mit Passkey anmelden',
  },
};
