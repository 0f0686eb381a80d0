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
    of: 'Visiteurs de la salle {{room}}',
    private: 'Vous uniquement',
    intro:
      'Vos invités dans «\u00a0{{room}}\u00a0» voient tout ce qui y est accroché, avec les histoires et les noms. Vos autres salles leur restent fermées.',
    list: 'Qui peut entrer',
    nobody: 'Personne n’a encore été invité.',
    inviteSomeone: 'Inviter quelqu’un',
    mayDo: 'Que peut faire cette personne\u00a0?',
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
      mail: 'L’invitation est partie à l’adresse {{email}}.',
      terminal:
        'Ce serveur n’envoie pas d’e-mails\u00a0: l’invitation s’est seulement affichée dans son terminal. Donnez vous-même le lien à {{email}}.',
      none: 'Aucun nouvel e-mail n’est parti, car {{email}} vient d’en recevoir plusieurs. L’invitation s’affichera à sa connexion, ou vous pouvez lui donner le lien.',
    },
    reach: {
      computer:
        'Ce lien ne s’ouvre que sur l’ordinateur qui héberge le palais\u00a0: personne ne peut l’utiliser ailleurs. Demandez à la personne qui l’a installé de l’ouvrir à votre réseau domestique ou à Internet.',
      home: 'Ce lien ne s’ouvre que sur votre réseau domestique.',
    },
    scan: 'Faites scanner ce code avec l’appareil photo d’un téléphone. Il ne sert qu’une fois, à la première personne qui accepte.',
    onlyFor: 'Ce lien ne vaut que pour {{email}}.',
    share: 'Partager le lien',
    copy: 'Copier le lien',
    copied: 'Le lien est copié',
    notShared: 'Cela n’a pas marché ici. Sélectionnez le lien ci-dessus et copiez-le.',
    message: 'Je t’invite dans «\u00a0{{room}}\u00a0», dans notre palais des souvenirs.',
    renew: 'Renouveler l’invitation',
    revoke: 'Retirer ce visiteur',
    withdraw: 'Retirer l’invitation',
    revokeQuestion: 'Retirer {{name}}\u00a0?',
    revokeConsequence: 'La salle lui est aussitôt fermée. Les souvenirs déjà accrochés y restent.',
    withdrawQuestion: 'Retirer l’invitation\u00a0?',
    withdrawConsequence: 'Son lien cesse aussitôt de fonctionner.',
    revoked: '{{name}} ne peut plus entrer.',
    withdrawn: 'L’invitation est retirée.',
    cancel: 'Annuler',
  },
  audience: {
    more: '{{names}} et {{number}} de plus',
    short: 'Partagée avec {{names}}',
    owner: 'Ce qui est accroché dans «\u00a0{{room}}\u00a0» est visible par\u00a0: {{names}}.',
    visitor:
      'Ce qui est accroché dans «\u00a0{{room}}\u00a0» est visible par {{owner}} et par toutes les personnes qui y sont invitées.',
  },
  invitation: {
    title: 'Une invitation pour vous',
    signIn:
      'Connectez-vous pour voir votre invitation. Vous n’avez pas besoin de votre propre palais.',
    from: '{{name}} vous invite à vous promener parmi ses souvenirs.',
    palace: 'Palais',
    nameHint: 'Ainsi, {{name}} saura qui vous êtes.',
    accept: 'Accepter',
    decline: 'Refuser',
    acceptAll: 'Accepter toutes les invitations',
    others: 'On vous invite aussi dans\u00a0: {{rooms}}.',
    askAgain: 'Demandez une nouvelle invitation',
    expired:
      '{{name}} vous a envoyé une invitation pour la salle «\u00a0{{room}}\u00a0», dans «\u00a0{{palace}}\u00a0», mais il y a plus de {{days}} jours.',
    unusable: 'Cette invitation est inutilisable',
    cutShort:
      'Son lien est peut-être incomplet. Rouvrez-le depuis le message, ou demandez une nouvelle invitation.',
    otherAddress: 'Cette invitation est pour une autre adresse',
    signedInAs:
      'Vous utilisez l’adresse {{email}}. Connectez-vous avec celle qui a reçu l’invitation.',
    switch: 'Se connecter avec une autre adresse',
    waiting: 'Invitations',
    rowFrom: '{{name}} vous invite',
  },
  visiting: {
    sharedBy: 'Partagé avec vous par {{name}}',
    leave: 'Quitter',
    leaveRoom: 'Quitter la salle {{room}}',
    leaveQuestion: 'Quitter «\u00a0{{room}}\u00a0»\u00a0?',
    leaveConsequence:
      'Il vous faudra une nouvelle invitation pour revenir. Les souvenirs que vous avez accrochés restent dans la salle.',
    leaveConfirm: 'Quitter la salle',
    stay: 'Rester',
    left: 'Vous avez quitté «\u00a0{{room}}\u00a0».',
    createOwn: 'Créer votre propre palais',
    noNeed:
      'Simple visite\u00a0? Vous n’avez alors pas besoin de palais. Les invitations pour {{email}} s’affichent ici d’elles-mêmes.',
    onlyLooking: 'Ici, vous pouvez regarder, mais pas accrocher de souvenirs.',
    roomFull:
      'Cette salle est pleine. Choisissez-en une autre, ou demandez-en une nouvelle au propriétaire du palais.',
  },
};
