import type { offline as english } from './en';

export const offline: typeof english = {
  offline: {
    note: 'Hors connexion',
    smallerCopy: 'Hors connexion\u00a0: ceci est une copie réduite',
    noPicture:
      'Cette photo n’est pas sur cet appareil. Elle s’affichera au retour de la connexion.',
    noPreview: 'Cet appareil ne peut pas afficher ce fichier. Il apparaîtra une fois envoyé.',
    video: 'Vous êtes hors connexion. La vidéo pourra être lue au retour de la connexion.',
    voice:
      'Vous êtes hors connexion. La note vocale pourra être écoutée au retour de la connexion.',
    search: 'Vous êtes hors connexion. La recherche fonctionnera au retour de la connexion.',
  },
};
