import type { interviews as english } from './en';

export const interviews: typeof english = {
  topic: {
    childhood: 'Enfance',
    work: 'Travail',
    love: 'Amour',
    advice: 'Conseils',
  },
  record: {
    intro: 'Installez-vous avec un proche, ou en solo. Dix questions font venir les histoires.',
    new: 'Un nouvel entretien',
    who: 'Qui raconte ?',
    choosePerson: 'Choisir une personne',
    about: 'Thème',
    begin: 'Commencer l’entretien',
    goOn: 'Reprendre cet entretien',
    resume: 'Reprendre',
    unfinished: 'Entretiens en cours',
    finished: 'Entretiens terminés',
    answers_zero: 'Pas encore de réponse',
    answers_one: '{{count}} réponse',
    answers_other: '{{count}} réponses',
    noPalaceTitle: 'Un entretien a besoin d’un palais',
    noPalaceText:
      'Créez votre propre palais pour enregistrer ici des entretiens. Si vous pouvez ajouter des souvenirs chez quelqu’un, chacun peut porter votre voix.',
  },
  interview: {
    place: 'Question {{place}} sur {{total}}',
    followUpPlace: 'Suite de la question {{place}} sur {{total}}',
    previous: 'Précédente',
    next: 'Suivante',
    skip: 'Passer',
    stop: 'Faire une pause',
    finish: 'Terminer',
    delete: 'Supprimer cet entretien',
    deleteQuestion: 'Supprimer cet entretien ?',
    deleteConsequence:
      'Toutes ses réponses partent avec lui. Pendant {{days}} jours, vous pouvez le restaurer, sous vos autres entretiens.',
    deleteConfirm: 'Supprimer l’entretien',
    eraseConsequence: 'Ses enregistrements et ses notes disparaîtront. C’est définitif.',
  },
  answer: {
    record: 'Enregistrer la réponse',
    again: 'Réenregistrer',
    againQuestion: 'Réenregistrer cette réponse ?',
    againConfirm: 'Remplacer l’enregistrement',
    remove: 'Retirer',
    removeQuestion: 'Retirer cet enregistrement ?',
    removeConfirm: 'Retirer l’enregistrement',
    earlierStays:
      'Tant que l’entretien n’est pas terminé, vous pouvez remettre l’enregistrement actuel pendant {{days}} jours.',
    putBack: 'Remettre le précédent ({{length}})',
    note: 'Note',
    noteHint: 'Tapez la réponse, ou les noms et les dates cités',
    noHurry: 'Prenez votre temps. Chaque question peut être passée.',
    onDevice: 'Gardée sur cet appareil, en attente d’envoi.',
    saved: 'Cette réponse est sauvegardée.',
    play: 'Écouter la réponse',
    pause: 'Mettre la réponse en pause',
    seek: 'Position dans la réponse',
    preparing: 'Cette réponse est en préparation.',
    cannotPlay: 'Cette réponse ne peut pas être lue ici.',
  },
  unsent: {
    kept_one:
      '{{count}} réponse est à l’abri sur cet appareil et partira d’elle-même dès que possible.',
    kept_other:
      '{{count}} réponses sont à l’abri sur cet appareil et partiront d’elles-mêmes dès que possible.',
    refused: 'Certaines réponses n’ont pas pu être envoyées. Elles restent sur cet appareil.',
    atRisk:
      'Cet appareil n’a pas pu garder une réponse, sans doute faute de place. Laissez l’application ouverte jusqu’à son envoi.',
    show: 'Voir ce qui attend',
    saveCopy: 'Garder l’enregistrement dans un fichier',
    discardQuestion: 'Abandonner cette réponse ?',
    discardConsequence: 'Ce qui n’est pas encore arrivé au palais sera perdu pour de bon.',
  },
  followUp: {
    waiting: 'Une question de relance se prépare. Inutile de l’attendre.',
    model: 'Une question de relance, écrite par une IA',
    prepared: 'Une question de relance préparée',
    takeUp: 'Y répondre aussi',
    another: 'Une autre',
  },
  draft: {
    ask: 'Ébaucher l’histoire à partir des notes',
    waiting: 'Cela peut prendre une minute. Vous pouvez continuer en attendant.',
    model:
      'Une IA a écrit cette ébauche d’après vos notes. Elle peut se tromper : relisez et corrigez.',
    notes: 'Cette ébauche reprend vos notes, dans l’ordre. Modifiez-la à votre guise.',
    append: 'L’ajouter sous mon texte',
    replace: 'Remplacer mon texte',
    decline: 'Ne garder que mon texte',
  },
  finish: {
    title: 'Terminer l’entretien',
    intro:
      'Il devient un souvenir. Qui visite sa salle peut lire l’histoire et écouter les enregistrements.',
    nothingYet:
      'Il n’y a pas encore de réponse. Revenez en arrière pour en enregistrer ou en taper au moins une.',
    storyHint: 'Que doit retenir la famille de cette conversation ?',
    notes: 'Vos notes',
    notesArePrivate: 'Les visiteurs ne les voient pas. Ils ne lisent que l’histoire.',
    save: 'En faire un souvenir',
    doneTitle: 'Cet entretien est terminé',
    doneText: 'Il est devenu un souvenir.',
    open: 'Ouvrir le souvenir',
  },
};
