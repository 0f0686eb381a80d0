import type { exporting as english } from './en';

export const exporting: typeof english = {
  export: {
    title: 'Tout exporter',
    intro:
      'Un seul fichier zip avec vos photos, vidéos et enregistrements tels que vous les avez envoyés, ainsi que les histoires, les personnes et les entretiens. Il s’ouvre sans cette application.',
    ask: 'Préparer mon export',
    askAgain: 'Le préparer à nouveau',
    queued:
      'Votre export est en préparation et chaque fichier est vérifié. Vous pouvez quitter cette page\u00a0: un e-mail vous préviendra quand il sera prêt.',
    failed: 'L’export n’a pas abouti. Rien n’a changé dans votre palais.',
    gone: 'Le lien que vous avez ouvert a expiré, ou appartient à un autre compte. Le compte connecté est {{email}}.',
    ready: 'Votre export est prêt',
    holds_one: '{{count, number}} souvenir, environ {{size}}',
    holds_other: '{{count, number}} souvenirs, environ {{size}}',
    damaged_one:
      '{{count, number}} élément est endommagé sur le serveur et manque. Son nom figure dans MISSING.txt, dans le fichier zip.',
    damaged_other:
      '{{count, number}} éléments sont endommagés sur le serveur et manquent. Leurs noms figurent dans MISSING.txt, dans le fichier zip.',
    download: 'Télécharger le fichier zip',
    downloading: 'Téléchargement en cours. Gardez l’application ouverte.',
    started: 'Votre navigateur télécharge le fichier. Vous le trouverez dans vos téléchargements.',
    noRoom:
      'Cet appareil manque d’espace libre. Ouvrez plutôt le lien ci-dessous sur un ordinateur.',
    elsewhere: 'Sur un autre appareil',
    onlyYou: 'Ce lien est valable jusqu’au {{date}}, et seulement après connexion avec {{email}}.',
    message: 'Mon export de Family Memory Palace',
  },
};
