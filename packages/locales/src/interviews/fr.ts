import type { interviews as english } from './en';

export const interviews: typeof english = {
  topic: {
    childhood: 'Enfance',
    work: 'Travail',
    love: 'Amour',
    advice: 'Conseils',
  },
  record: {
    intro:
      'Installez-vous avec un proche, ou prenez un moment pour vous. Dix questions font venir les histoires.',
    new: 'Un nouvel entretien',
    who: 'Qui raconte\u00a0?',
    choosePerson: 'Choisir une personne',
    about: 'Thème',
    begin: 'Commencer l’entretien',
    goOn: 'Reprendre cet entretien',
    resume: 'Reprendre',
    unfinished: 'Entretiens en cours',
    finished: 'Entretiens terminés',
    answers_zero: 'Pas encore de réponse',
    answers_one: '{{count, number}} réponse',
    answers_other: '{{count, number}} réponses',
    noPalaceTitle: 'Pour un entretien, il faut un palais',
    noPalaceText:
      'Créez votre propre palais pour enregistrer ici des entretiens. Si vous accrochez un souvenir chez quelqu’un, vous pouvez y joindre une note vocale.',
  },
  interview: {
    place: 'Question {{place}} sur {{total}}',
    followUpPlace: 'Suite de la question {{place}} sur {{total}}',
    previous: 'Précédente',
    next: 'Suivante',
    stop: 'Faire une pause',
    delete: 'Supprimer cet entretien',
    deleteQuestion: 'Supprimer cet entretien\u00a0?',
    deleteConsequence:
      'Toutes ses réponses seront supprimées avec lui. Pendant {{days}} jours, vous pourrez le récupérer, sous vos autres entretiens.',
    deleteConfirm: 'Supprimer l’entretien',
    eraseConsequence: 'Ses enregistrements et ses notes disparaîtront. C’est définitif.',
  },
  answer: {
    record: 'Enregistrer la réponse',
    again: 'Réenregistrer',
    againQuestion: 'Réenregistrer cette réponse\u00a0?',
    againConfirm: 'Remplacer l’enregistrement',
    removeQuestion: 'Retirer cet enregistrement\u00a0?',
    removeConfirm: 'Retirer l’enregistrement',
    earlierStays:
      'Tant que l’entretien n’est pas terminé, vous pouvez récupérer l’enregistrement actuel pendant {{days}} jours.',
    putBack: 'Récupérer le précédent ({{length}})',
    note: 'Note',
    noteHint: 'Écrivez la réponse, ou les noms et les dates cités',
    noHurry: 'Prenez votre temps. Vous pouvez passer n’importe quelle question.',
    onDevice: 'Gardée sur cet appareil, en attente d’envoi.',
    saved: 'Cette réponse est enregistrée.',
    play: 'Écouter la réponse',
    pause: 'Mettre la réponse en pause',
    seek: 'Position dans la réponse',
    preparing: 'Cette réponse est en préparation.',
    cannotPlay: 'Cette réponse ne peut pas être écoutée ici.',
  },
  unsent: {
    kept_one:
      '{{count, number}} réponse est à l’abri sur cet appareil et sera envoyée dès que possible.',
    kept_other:
      '{{count, number}} réponses sont à l’abri sur cet appareil et seront envoyées dès que possible.',
    refused: 'Certaines réponses n’ont pas pu être envoyées. Elles restent sur cet appareil.',
    atRisk:
      'Cet appareil n’a pas pu garder une réponse, sans doute faute de place. Laissez l’application ouverte jusqu’à son envoi.',
    show: 'Voir ce qui attend',
    saveCopy: 'Garder l’enregistrement dans un fichier',
    discardQuestion: 'Abandonner cette réponse\u00a0?',
    discardConsequence: 'Ce qui n’est pas encore arrivé au palais sera perdu pour de bon.',
  },
  followUp: {
    waiting: 'Nous cherchons une question de plus. Inutile de l’attendre.',
    model: 'Une question de plus, écrite par une IA',
    prepared: 'Une question de plus, préparée à l’avance',
    takeUp: 'Y répondre aussi',
    another: 'Une autre',
  },
  draft: {
    ask: 'Rédiger un brouillon à partir des notes',
    waiting: 'Cela peut prendre une minute. Vous pouvez continuer en attendant.',
    model:
      'Une IA a écrit ce brouillon d’après vos notes. Elle peut se tromper\u00a0: relisez et corrigez.',
    notes: 'Ce brouillon reprend vos notes, dans l’ordre. Modifiez-le à votre guise.',
    append: 'L’ajouter sous mon texte',
    replace: 'Remplacer mon texte',
    decline: 'Ne garder que mon texte',
  },
  finish: {
    title: 'Terminer l’entretien',
    intro:
      'Il devient un souvenir. Les visiteurs de sa salle pourront lire l’histoire et écouter les enregistrements.',
    nothingYet:
      'Il n’y a pas encore de réponse. Revenez en arrière pour en enregistrer ou en écrire au moins une.',
    storyHint: 'Que doit retenir la famille de cette conversation\u00a0?',
    notes: 'Vos notes',
    notesArePrivate: 'Les visiteurs ne les voient pas. Ils ne lisent que l’histoire.',
    save: 'En faire un souvenir',
    doneTitle: 'Cet entretien est terminé',
    doneText: 'Il est devenu un souvenir.',
    open: 'Ouvrir le souvenir',
  },
  topicTitle: {
    childhood: '{{name}} raconte son enfance',
    work: '{{name}} raconte son travail',
    love: '{{name}} parle d’amour',
    advice: '{{name}} donne ses conseils',
  },
};
