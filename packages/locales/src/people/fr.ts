import type { people as english } from './en';

export const people: typeof english = {
  people: {
    inMemory: 'Qui y voit-on ?',
    add: 'Ajouter une personne',
    untag: 'Retirer {{name}}',
    open: 'Tous les souvenirs de {{name}}',
    name: 'Nom',
    pickHint: 'Choisissez quelqu’un ci-dessous, ou tapez un nouveau nom.',
    firstHint: 'Tapez un nom, comme Anna ou papi Jean.',
    addNamed: 'Ajouter « {{name}} »',
    isNew: 'Une nouvelle personne',
    alreadyChosen: 'Déjà dans la liste',
    born: 'Naissance : {{year}}',
    died: 'Décès : {{year}}',
    emptyTitle: 'Qui fait partie de votre histoire ?',
    emptyText:
      'Commencez par vous, puis ajoutez famille et amis. Les personnes nommées dans un souvenir apparaissent aussi ici.',
    noPalaceTitle: 'Un arbre généalogique a besoin d’un palais',
    noPalaceText: 'Créez votre propre palais pour dessiner ici votre arbre.',
    choosePalace: 'Choisir un palais',
    find: 'Chercher un nom',
    nobodyFound: 'Personne ne porte ce nom. Essayez-en une partie.',
  },
  tree: {
    title: 'Arbre généalogique',
    asTree: 'Arbre',
    asList: 'Liste',
    dragHint: 'Glissez pour voir plus',
    friends: 'Amis',
    friendOf: 'Ami(e) de {{names}}',
    unlinked: 'Pas encore reliés',
  },
  person: {
    editTitle: 'Modifier cette personne',
    birthYear: 'Année de naissance',
    deathYear: 'Année de décès',
    yearsHint: 'Laissez une année vide si elle est inconnue ou sans objet.',
    namesake: 'Quelqu’un porte déjà ce nom. Les années aideront à les distinguer.',
    choosePortrait: 'Choisir un portrait',
    removePortrait: 'Retirer le portrait',
    portraitGoes:
      'À l’enregistrement, l’ancien portrait ira dans «\u00a0Supprimés récemment\u00a0». Vous pourrez l’y restaurer pendant 30 jours.',
    leaveConsequence: 'Ce que vous avez saisi sur cette personne sera perdu.',
    deleteQuestion: 'Supprimer {{name}} ?',
    deleteConsequence:
      'Son nom, son portrait et sa place dans l’arbre disparaîtront pour de bon. Tous les souvenirs restent accrochés.',
    deleteConfirm: 'Supprimer cette personne',
    keep: 'Garder cette personne',
    memories: 'Souvenirs',
    noMemories:
      'Aucun pour l’instant. En accrochant ou en modifiant un souvenir, ajoutez {{name}} sous « Qui y voit-on ? ».',
    interviews: 'Entretiens',
    noInterviews: 'Aucun n’a été enregistré.',
  },
  relation: {
    title: 'Famille et amis',
    add: 'Ajouter un proche',
    question: 'Quel est son lien avec {{name}} ?',
    kind: {
      parent: 'Parent',
      child: 'Enfant',
      partner: 'Partenaire',
      sibling: 'Frère ou sœur',
      friend: 'Ami ou amie',
    },
    otherParent: 'Qui est l’autre parent de {{name}} ?',
    nobodyOfThese: 'Quelqu’un d’autre, ou inconnu',
    remove: 'Retirer le lien avec {{name}}',
    removeQuestion: 'Retirer le lien avec {{name}} ?',
    removeConsequence: 'Les deux personnes restent, avec tous leurs souvenirs.',
    removeConfirm: 'Retirer le lien',
  },
  earlier: {
    portrait: 'Ancien portrait de {{title}}',
    portraitRestored:
      '{{title}} a retrouvé ce portrait. Celui qui l’avait éventuellement remplacé attend maintenant ici.',
    portraitEraseConsequence:
      '{{name}} disparaîtra. La personne elle-même reste. C’est irréversible.',
    photo: 'Ancienne photo de « {{title}} »',
    video: 'Ancienne vidéo de « {{title}} »',
    voice: 'Ancienne note vocale de « {{title}} »',
    restored:
      'C’est de retour dans « {{title}} ». Ce qui l’avait éventuellement remplacé attend maintenant ici.',
    eraseQuestion: 'Effacer ceci pour de bon ?',
    eraseConsequence: '{{name}} disparaîtra. Le souvenir lui-même reste. C’est irréversible.',
  },
};
