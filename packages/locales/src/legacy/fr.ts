import type { legacy as english } from './en';

export const legacy: typeof english = {
  legacy: {
    title: 'Plan de transmission',
    intro:
      'Choisissez qui prendra soin de «\u00a0{{palace}}\u00a0» après vous. Vous pouvez changer d’avis à tout moment.',
    choosePalace: 'Chacun de vos palais a son propre plan.',
    noPalace: 'Quand vous aurez votre propre palais, vous pourrez choisir ici qui en prendra soin.',
    status: {
      none: 'Pas encore de plan',
      draft: 'Le plan n’est pas encore complet',
      active: 'Le plan est actif',
      confirmed: 'La transmission a commencé',
      transferred: 'Le palais a été transmis',
      cancelled: 'Le plan est annulé',
    },
    meaning: {
      none: 'Désignez une personne de confiance et au moins un héritier.',
      draft: 'Il sera actif dès qu’il aura une personne de confiance et au moins un héritier.',
      active:
        'Le jour où {{verifier}} confirmera votre décès, nous vous écrirons et attendrons {{days}} jours. Si vous vous connectez, rien ne changera. Sinon, le palais ira à {{heir}}.',
      cancelled: 'Le palais ne sera transmis à personne. Enregistrez le plan pour le rétablir.',
    },
    progress: {
      printed:
        'Ce serveur n’envoie pas d’e-mails\u00a0: le propriétaire n’a pas été prévenu et les {{days}} jours ne courent pas. Demandez à la personne qui gère le serveur de configurer l’envoi.',
      unsent:
        'L’e-mail au propriétaire n’est pas encore parti. Nous continuons d’essayer, et les {{days}} jours commenceront ensuite.',
      counting:
        'Le palais sera transmis le {{date}}, sauf si son propriétaire se connecte d’ici là.',
    },
    noMail:
      'Ce serveur n’envoie pas d’e-mails. Personne n’a été prévenu, et le palais ne pourra être transmis qu’une fois l’envoi configuré.',
    verifierTitle: 'Votre personne de confiance',
    verifierText: 'Quelqu’un qui nous préviendra de votre décès. Ce peut être aussi un héritier.',
    verifier: 'Adresse e-mail de cette personne',
    heirsTitle: 'Vos héritiers',
    heirsText:
      'Le premier devient propriétaire. Les autres peuvent entrer dans toutes les salles, même privées, et y accrocher des souvenirs.',
    firstHeir: 'Adresse e-mail du premier héritier',
    heir: 'Adresse e-mail de l’héritier {{place}}',
    addHeir: 'Ajouter un héritier',
    mostHeirs: 'Un plan peut désigner {{most}} héritiers.',
    told: 'Chaque personne désignée reçoit un e-mail pour l’en informer. Cela ne lui ouvre aucune salle.',
    save: 'Enregistrer le plan',
    saved: 'Enregistré. Votre plan est actif.',
    savedDraft:
      'Enregistré, mais pas encore actif. Il faut une personne de confiance et un héritier.',
    cancel: 'Annuler le plan',
    cancelQuestion: 'Annuler votre plan\u00a0?',
    cancelConsequence:
      'Le palais ne sera alors transmis à personne. Vous pourrez rétablir le plan à tout moment.',
    cancelYes: 'Oui, l’annuler',
    keep: 'Garder le plan',
  },
  verifier: {
    listTitle: 'Personne de confiance pour',
    title: 'Votre rôle',
    intro:
      '{{name}} vous demande de confirmer un jour son décès, afin que «\u00a0{{palace}}\u00a0» puisse aller à ses héritiers.',
    meaning: {
      draft: '{{name}} n’a pas encore désigné d’héritier. Vous n’avez rien à faire.',
      active: 'Vous n’avez rien à faire pour le moment.',
      transferred: 'Merci de votre aide. Vous n’avez plus rien à faire.',
      cancelled: '{{name}} a annulé le plan. Vous n’avez rien à faire.',
    },
    whenTitle: 'Le moment venu',
    whenText:
      'Après votre confirmation, nous écrivons à {{name}} et attendons {{days}} jours, en cas d’erreur. Le palais est ensuite transmis.',
    declaration: 'Je déclare, en toute certitude, le décès de cette personne\u00a0: {{name}}.',
    declareFirst: 'Cochez d’abord la déclaration.',
    confirm: 'Confirmer le décès',
    afterwards:
      'Toutes nos condoléances. Vous n’avez plus rien à faire, nous vous écrirons. Demandez à la famille de ne pas se connecter à son compte ({{name}}), car cela arrêterait la transmission.',
    notNamedTitle: 'Ce plan ne vous désigne pas',
    notNamed:
      'Vous utilisez l’adresse {{email}}. Si l’e-mail est arrivé à une autre adresse, déconnectez-vous dans les Réglages et rouvrez son lien. Le plan a aussi pu changer.',
  },
  stillHere: {
    title: 'Êtes-vous toujours là\u00a0?',
    text: 'Votre personne de confiance nous a annoncé votre décès. Si c’est une erreur, dites-le-nous, et «\u00a0{{palace}}\u00a0» restera à vous.',
    yes: 'Je suis toujours là',
    relative:
      'Vous êtes un proche et utilisez son appareil\u00a0? La transmission peut alors continuer.',
    someoneElse: 'Je suis quelqu’un d’autre',
    thanks: 'Quel plaisir de vous savoir là',
    stopped:
      'La transmission est arrêtée, et «\u00a0{{palace}}\u00a0» reste à vous. Nous prévenons votre personne de confiance. Vous pouvez modifier votre plan dans les Réglages.',
    goOn: 'Continuer',
  },
};
