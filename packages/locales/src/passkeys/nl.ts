import type { passkeys as english } from './en';

export const passkeys: typeof english = {
  passkeys: {
    title: 'Passkeys',
    hint: 'Inloggen zonder op een e-mail te wachten.',
    about:
      'Met een passkey logt u in zoals u uw apparaat ontgrendelt: met uw vinger, gezicht of code. Inloggen per e-mail blijft mogelijk.',
    none: 'Nog geen passkey',
    noneHint: 'Voeg er alleen een toe op uw eigen apparaat.',
    add: 'Passkey toevoegen',
    ready: 'Uw passkey is klaar voor de volgende keer dat u inlogt.',
    added: 'Toegevoegd op {{when}}',
    used: 'Laatst gebruikt op {{when}}',
    unused: 'Nog niet gebruikt',
    removeQuestion: 'Deze passkey weghalen?',
    removeConsequence:
      'Hij opent uw account dan niet meer, en uw andere apparaten worden uitgelogd. Inloggen per e-mail kan nog steeds.',
    notHere: 'Op dit apparaat of dit adres kunt u geen passkey toevoegen.',
    signIn: 'Inloggen met een passkey',
  },
};
