import type { links as english } from './en';

export const links: typeof english = {
  links: {
    otherTitle: 'Ce lien mène au serveur ci-dessous',
    onlyIfKnown:
      'Ne l’utilisez que si c’est le serveur de votre famille. Il recevra votre adresse e-mail et tout ce que vous ajouterez.',
    signOutFirst:
      'Votre session est ouverte sur un autre serveur. Pour suivre ce lien, déconnectez-vous dans les Réglages, puis rouvrez-le.',
    useServer: 'Utiliser ce serveur',
    ignore: 'Ignorer le lien',
    ownServer: 'Ma famille a son propre serveur',
    openInApp: 'Ouvrir dans l’application',
    certificateText:
      'Pour joindre un serveur à la maison, cet appareil doit être sur le même Wi-Fi et faire confiance à son certificat. Demandez à la personne qui l’a mis en place de vous aider à l’installer.',
    certificate: 'Obtenir le certificat',
  },
};
