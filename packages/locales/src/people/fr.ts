import type { people as english } from './en';

export const people: typeof english = {
  people: {
    inMemory: 'Qui y voit-on\u00a0?',
    add: 'Ajouter une personne',
    untag: 'Retirer {{name}}',
    open: 'Tous les souvenirs avec {{name}}',
    name: 'Nom',
    pickHint: 'Choisissez quelqu’un ci-dessous, ou écrivez un nouveau nom.',
    firstHint: 'Écrivez un nom, comme Anna ou papi Jean.',
    addNamed: 'Ajouter «\u00a0{{name}}\u00a0»',
    isNew: 'Une nouvelle personne',
    alreadyChosen: 'Déjà dans la liste',
    born: 'Naissance\u00a0: {{year}}',
    died: 'Décès\u00a0: {{year}}',
    emptyTitle: 'Qui fait partie de votre histoire\u00a0?',
    emptyText:
      'Commencez par vous, puis ajoutez famille et amis. Les personnes nommées dans un souvenir apparaissent aussi ici.',
    noPalaceTitle: 'Pour un arbre généalogique, il faut un palais',
    noPalaceText: 'Créez votre propre palais pour dessiner ici votre arbre.',
    choosePalace: 'Choisir un palais',
    find: 'Chercher un nom',
    nobodyFound: 'Personne ne porte ce nom. Essayez-en une partie.',
  },
  tree: {
    title: 'Arbre généalogique',
    asTree: 'Arbre',
    dragHint: 'Glissez pour voir plus',
    friends: 'Amis',
    friendOf: 'Amitié avec {{names}}',
    unlinked: 'Encore sans lien',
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
      'Quand vous enregistrez, l’ancien portrait va sous «\u00a0Supprimés récemment\u00a0», dans les Réglages. Vous pourrez l’y récupérer pendant 30 jours.',
    leaveConsequence: 'Ce que vous avez saisi sur cette personne sera perdu.',
    deleteQuestion: 'Supprimer {{name}}\u00a0?',
    deleteConsequence:
      'Son nom, son portrait et sa place dans l’arbre disparaîtront pour de bon. Tous les souvenirs restent accrochés.',
    deleteConfirm: 'Supprimer cette personne',
    keep: 'Garder cette personne',
    memories: 'Souvenirs',
    noMemories:
      'Aucun pour l’instant. En accrochant ou en modifiant un souvenir, ajoutez {{name}} sous «\u00a0Qui y voit-on\u00a0?\u00a0».',
    interviews: 'Entretiens',
    noInterviews: 'Aucun n’a été enregistré.',
  },
  relation: {
    title: 'Famille et amis',
    add: 'Ajouter un proche',
    question: 'Quel est son lien avec {{name}}\u00a0?',
    kind: {
      parent: 'Père ou mère',
      child: 'Enfant',
      partner: 'Conjoint ou conjointe',
      sibling: 'Frère ou sœur',
      friend: 'Ami ou amie',
    },
    otherParent: '{{name}}\u00a0: qui est son autre parent\u00a0?',
    nobodyOfThese: 'Quelqu’un d’autre, ou inconnu',
    remove: 'Retirer le lien avec {{name}}',
    removeQuestion: 'Retirer le lien avec {{name}}\u00a0?',
    removeConsequence: 'Les deux personnes restent, avec tous leurs souvenirs.',
    removeConfirm: 'Retirer le lien',
  },
  earlier: {
    portrait: '{{title}}, ancien portrait',
    portraitRestored:
      '{{title}} a retrouvé ce portrait. Si un autre l’avait remplacé, vous le trouverez ici.',
    portraitEraseConsequence:
      '{{name}}\u00a0: cette photo disparaîtra. La personne reste dans l’arbre. C’est définitif.',
    photo: 'Ancienne photo de «\u00a0{{title}}\u00a0»',
    video: 'Ancienne vidéo de «\u00a0{{title}}\u00a0»',
    voice: 'Ancienne note vocale de «\u00a0{{title}}\u00a0»',
    restored:
      'Le fichier est de retour dans «\u00a0{{title}}\u00a0». Si un autre l’avait remplacé, vous le trouverez ici.',
    eraseQuestion: 'Effacer ceci pour de bon\u00a0?',
    eraseConsequence:
      '{{name}}\u00a0: ce fichier disparaîtra. Le souvenir lui-même reste. C’est définitif.',
  },
};
