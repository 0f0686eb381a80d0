import type * as english from './en';

export const deviceProblems: typeof english.deviceProblems = {
  device_full:
    'Cet appareil n’a pas pu le garder, sans doute parce qu’il est plein. Libérez de l’espace et réessayez. Rien n’est perdu.',
  file_lost:
    'Cet appareil n’a plus le fichier. Modifiez le souvenir et choisissez de nouveau le fichier.',
};

export const queue: typeof english.queue = {
  queue: {
    title: 'En attente d’envoi',
    held: 'Demande votre attention',
    notSent: 'Non envoyé',
    sending: 'Envoi\u00a0: {{percent}}',
    change: 'Modifications en attente d’envoi',
    deletion: 'En attente de suppression',
    count_one: '{{count, number}} en attente d’envoi',
    count_other: '{{count, number}} en attente d’envoi',
    heldCount_one: '{{count, number}} demande votre attention',
    heldCount_other: '{{count, number}} demandent votre attention',
    safe: 'Tout ceci est gardé sur cet appareil et s’envoie tout seul tant que l’application est ouverte.',
    stalled:
      'Le palais est injoignable pour l’instant. Rien n’est perdu\u00a0: l’envoi reprendra tout seul.',
    tryNow: 'Essayer maintenant',
    retryAll: 'Tout réessayer',
    emptyTitle: 'Rien n’est en attente',
    emptyText: 'Tout ce que vous avez enregistré est dans le palais.',
    move: 'Déplacer dans une autre salle',
    saveFile: 'Enregistrer le fichier sur cet appareil',
    saveVoice: 'Enregistrer la note vocale sur cet appareil',
    discard: 'Abandonner',
    discardQuestion: 'Abandonner «\u00a0{{title}}\u00a0»\u00a0?',
    discardNew:
      'Ce souvenir n’est pas encore dans le palais\u00a0: vous ne pourrez pas le récupérer. Son histoire et sa note vocale disparaîtront aussi.',
    discardChange:
      'Vos modifications seront perdues. Le souvenir reste tel qu’il est dans le palais.',
    discardConfirm: 'Oui, abandonner',
    compare: 'Comparer et choisir',
    mine: 'Votre version',
    theirs: 'L’autre version',
    signOutQuestion: 'Tout n’a pas été envoyé',
    signOutText:
      'Ce qui attend peut rester sur cet appareil et sera envoyé à votre prochaine connexion ici. Si vous l’abandonnez, ce sera perdu.',
    signOutKeep: 'Garder et se déconnecter',
    signOutDiscard: 'Abandonner et se déconnecter',
    saveAndNext: 'Enregistrer et continuer',
  },
};
