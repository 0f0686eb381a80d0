import type { passkeys as english } from './en';

export const passkeys: typeof english = {
  passkeys: {
    title: 'Clés d’accès',
    hint: 'Se connecter sans attendre d’e-mail.',
    about:
      'Avec une clé d’accès, vous vous connectez comme vous déverrouillez votre appareil\u00a0: par empreinte, visage ou code. La connexion par e-mail reste possible.',
    none: 'Aucune clé d’accès',
    noneHint: 'N’en ajoutez que sur votre propre appareil.',
    add: 'Ajouter une clé d’accès',
    ready: 'Votre clé d’accès est prête pour votre prochaine connexion.',
    added: 'Ajoutée le {{when}}',
    used: 'Dernière utilisation le {{when}}',
    unused: 'Pas encore utilisée',
    removeQuestion: 'Retirer cette clé d’accès\u00a0?',
    removeConsequence:
      'Elle n’ouvrira plus votre compte, et vos autres appareils seront déconnectés. Vous pourrez toujours vous connecter par e-mail.',
    notHere: 'Impossible d’ajouter une clé d’accès sur cet appareil ou à cette adresse.',
    signIn: 'Utiliser une clé d’accès',
  },
};
