export const playing = {
  video: {
    choose: 'Choisir une vidéo',
    change: 'Choisir une autre vidéo',
    film: 'Faire une vidéo',
    preview: 'La vidéo choisie',
    tooLong:
      'Cette vidéo dure plus de {{minutes}} minutes. Raccourcissez-la ou choisissez-en une autre.',
    play: 'Regarder la vidéo',
    preparing: 'La vidéo est en préparation.',
    cannotPlay: 'Cette vidéo est bien conservée, mais ne peut pas être lue ici.',
  },
  voice: {
    title: 'Note vocale',
    hint: 'Racontez de vive voix, pendant {{minutes}} minutes au plus.',
    record: 'Enregistrer une note vocale',
    recording: 'Enregistrement en cours',
    takeYourTime: 'Parlez comme d’habitude. Vous avez {{minutes}} minutes.',
    level: 'Niveau sonore',
    stop: 'Arrêter l’enregistrement',
    atLimit:
      'Les {{minutes}} minutes sont écoulées. Tout ce que vous avez dit jusque-là est enregistré.',
    interrupted:
      'L’enregistrement a été interrompu. Tout ce que vous avez dit jusque-là est bien là.',
    tooShort: 'C’était trop court. Réessayez.',
    unavailable:
      'Rien n’a pu être enregistré. Vérifiez qu’il y a un micro et qu’aucune autre application ne l’utilise.',
    deniedOnPhone:
      'Vous ne pouvez pas enregistrer, car cette application n’a pas accès au micro. Vous pouvez l’autoriser dans les réglages de l’appareil.',
    deniedInBrowser:
      'Vous ne pouvez pas enregistrer, car cette page n’a pas accès au micro. Vous pouvez l’autoriser avec l’icône à côté de l’adresse dans le navigateur.',
    play: 'Écouter la note vocale',
    pause: 'Mettre la note vocale en pause',
    listen: 'Écouter',
    pauseShort: 'Pause',
    seek: 'Position dans la note vocale',
    time: '{{position}} sur {{length}}',
    preparing: 'La note vocale est en préparation.',
    cannotPlay: 'Cette note vocale ne peut pas être écoutée ici.',
    remove: 'Retirer la note vocale',
    removeQuestion: 'Retirer cette note vocale\u00a0?',
    removeConsequence: 'Cet enregistrement sera perdu. Vous pourrez en faire un autre.',
    removeConfirm: 'La retirer',
  },
};
