import type { deletion as english } from './en';

export const deletion: typeof english = {
  deletion: {
    title: 'Supprimer le compte',
    warning:
      'C’est définitif. Personne ne pourra rien récupérer, et rien ne restera dans «\u00a0Supprimés récemment\u00a0».',
    whatGoes: 'Ce qui sera supprimé',
    palace: 'Votre palais «\u00a0{{name}}\u00a0»',
    everyRoom: 'Toutes les salles, et tout ce que vous ou d’autres y avez accroché.',
    memories_one: '{{count, number}} souvenir',
    memories_other: '{{count, number}} souvenirs',
    people_one: '{{count, number}} personne dans l’arbre généalogique',
    people_other: '{{count, number}} personnes dans l’arbre généalogique',
    interviews_one: '{{count, number}} entretien',
    interviews_other: '{{count, number}} entretiens',
    visitors_one: '{{count, number}} visiteur perdra son accès',
    visitors_other: '{{count, number}} visiteurs perdront leur accès',
    contributed_one: '{{count, number}} souvenir que vous avez accroché dans le palais d’un proche',
    contributed_other: '{{count, number}} souvenirs que vous avez accrochés chez vos proches',
    waiting: 'Ce qui attend encore d’être envoyé sur cet appareil',
    waitingHint: 'Cela ne figurera dans aucun export et ne sera pas laissé à la famille.',
    accountHint:
      'Votre nom, votre adresse e-mail, vos clés d’accès, vos exports et votre plan de transmission. Tous vos appareils seront déconnectés.',
    unlessLeft: 'Sauf si vous activez «\u00a0Les laisser à la famille\u00a0» ci-dessous.',
    leave: 'Les laisser à la famille',
    leaveHint: 'Ce que vous avez accroché chez vos proches y reste, sans votre nom.',
    handedOn: 'Un palais que vous avez transmis garde tout ce qu’il contient.',
    keepCopy: 'Gardez d’abord une copie',
    keepCopyHint:
      'Ce sont peut-être les seuls exemplaires. Téléchargez votre export avant de continuer, car son lien sera supprimé lui aussi.',
    confirm: 'Confirmez votre choix',
    typeName: 'Saisissez le nom du palais\u00a0: {{text}}',
    typeAddress: 'Saisissez votre adresse e-mail\u00a0: {{text}}',
    submit: 'Tout supprimer pour de bon',
    changed:
      'Rien n’a été supprimé, car vos palais ont changé entre-temps. Veuillez relire cette page.',
    doneTitle: 'Votre compte a été supprimé',
    doneText:
      'Votre session est fermée partout et vos fichiers sont en cours d’effacement. Vous pourrez recommencer quand vous le souhaiterez.',
  },
};
