import type { sharing as english } from './en';

export const sharing: typeof english = {
  role: {
    viewer: 'Spectateur',
    contributor: 'Contributeur',
    they: {
      viewer: 'Peut regarder et écouter.',
      contributor:
        'Peut aussi accrocher des souvenirs et modifier les siens. Ils occupent votre espace de stockage.',
    },
    you: {
      viewer: 'Vous pouvez regarder et écouter.',
      contributor: 'Vous pouvez regarder, écouter et accrocher vos propres souvenirs.',
    },
  },
  access: {
    title: 'Visiteurs',
    of: 'Visiteurs de {{room}}',
    private: 'Vous uniquement',
    intro:
      'Vos invités dans « {{room}} » voient tout ce qui y est accroché, avec les histoires et les noms. Vos autres salles leur restent fermées.',
    list: 'Qui peut entrer',
    nobody: 'Personne n’a encore été invité.',
    inviteSomeone: 'Inviter quelqu’un',
    mayDo: 'Que peut faire cette personne ?',
    email: 'Son adresse e-mail',
    send: 'Envoyer l’invitation',
    showQr: 'Afficher un code QR',
    qr: 'Code QR',
    state: {
      accepted: 'A accepté',
      pending: 'Invitation valable jusqu’au {{date}}',
      expired: 'Invitation expirée',
    },
    delivery: {
      mail: 'L’invitation est en route vers {{email}}.',
      terminal:
        'Ce serveur n’envoie pas d’e-mail : l’invitation s’est seulement affichée dans son terminal. Donnez vous-même le lien à {{email}}.',
      none: 'Aucun nouvel e-mail n’est parti, car {{email}} vient d’en recevoir plusieurs. L’invitation s’affichera à sa connexion, ou vous pouvez lui donner le lien.',
    },
    reach: {
      computer:
        'Ce lien ne s’ouvre que sur l’ordinateur qui héberge le palais : personne ne peut l’utiliser ailleurs. Demandez à la personne qui l’a installé de l’ouvrir à votre réseau domestique ou à Internet.',
      home: 'Ce lien ne s’ouvre que sur votre réseau domestique.',
    },
    scan: 'Faites scanner ce code avec l’appareil photo d’un téléphone. Il ne sert qu’une fois, à la première personne qui accepte.',
    onlyFor: 'Ce lien ne vaut que pour {{email}}.',
    share: 'Partager le lien',
    copy: 'Copier le lien',
    copied: 'Le lien est copié',
    notShared: 'Cela n’a pas marché ici. Sélectionnez le lien ci-dessus et copiez-le.',
    message: 'Je t’invite dans « {{room}} », dans notre palais des souvenirs.',
    renew: 'Renouveler l’invitation',
    revoke: 'Retirer ce visiteur',
    withdraw: 'Retirer l’invitation',
    revokeQuestion: 'Retirer {{name}} ?',
    revokeConsequence: 'La salle lui est aussitôt fermée. Les souvenirs déjà accrochés y restent.',
    withdrawQuestion: 'Retirer l’invitation ?',
    withdrawConsequence: 'Son lien cesse aussitôt de fonctionner.',
    revoked: '{{name}} ne peut plus entrer.',
    withdrawn: 'L’invitation est retirée.',
    cancel: 'Annuler',
  },
  audience: {
    more: '{{names}} et {{number}} de plus',
    short: 'Partagée avec {{names}}',
    owner: 'Ce qui est accroché dans « {{room}} » est visible par : {{names}}.',
    visitor:
      'Ce qui est accroché dans « {{room}} » est visible par {{owner}} et par toutes les personnes qui y sont invitées.',
  },
  invitation: {
    title: 'Une invitation pour vous',
    signIn:
      'Connectez-vous pour voir votre invitation. Vous n’avez pas besoin de votre propre palais.',
    from: '{{name}} vous invite à vous promener parmi ses souvenirs.',
    palace: 'Palais',
    nameHint: 'Pour que {{name}} sache qui vous êtes.',
    accept: 'Accepter',
    decline: 'Refuser',
    acceptAll: 'Accepter toutes ces salles',
    others: 'On vous invite aussi dans : {{rooms}}.',
    askAgain: 'Demandez une nouvelle invitation',
    expired:
      'L’invitation de {{name}} pour « {{room}} », dans {{palace}}, date de plus de {{days}} jours.',
    unusable: 'Cette invitation est inutilisable',
    cutShort:
      'Son lien est peut-être incomplet. Rouvrez-le depuis le message, ou demandez une nouvelle invitation.',
    otherAddress: 'Cette invitation est pour une autre adresse',
    signedInAs:
      'Vous utilisez l’adresse {{email}}. Connectez-vous avec celle qui a reçu l’invitation.',
    switch: 'Se connecter avec une autre adresse',
    waiting: 'Invitations',
    rowFrom: 'Invitation de {{name}}',
  },
  visiting: {
    sharedBy: 'Partagé avec vous par {{name}}',
    leave: 'Quitter',
    leaveRoom: 'Quitter la salle {{room}}',
    leaveQuestion: 'Quitter « {{room}} » ?',
    leaveConsequence:
      'Il vous faudra une nouvelle invitation pour revenir. Les souvenirs que vous avez accrochés restent dans la salle.',
    leaveConfirm: 'Quitter la salle',
    stay: 'Rester',
    left: 'Vous avez quitté « {{room}} ».',
    createOwn: 'Créer votre propre palais',
    noNeed:
      'Simple visite ? Vous n’avez alors pas besoin de palais. Les invitations pour {{email}} s’affichent ici d’elles-mêmes.',
    onlyLooking: 'Ici, vous pouvez regarder, mais pas accrocher de souvenirs.',
    roomFull:
      'Cette salle est pleine. Choisissez-en une autre, ou demandez-en une nouvelle au propriétaire du palais.',
  },
};
