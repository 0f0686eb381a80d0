import type { people as english } from './en';

export const people: typeof english = {
  people: {
    inMemory: '¿Quién aparece?',
    add: 'Añadir una persona',
    untag: 'Quitar a {{name}}',
    open: 'Todos los recuerdos de {{name}}',
    name: 'Nombre',
    pickHint: 'Elija a alguien abajo, o escriba un nombre nuevo.',
    firstHint: 'Escriba un nombre, como Ana o el abuelo Juan.',
    addNamed: 'Añadir a «{{name}}»',
    isNew: 'Una persona nueva',
    alreadyChosen: 'Ya está en la lista',
    born: 'Nació en {{year}}',
    died: 'Falleció en {{year}}',
    emptyTitle: '¿Quién forma parte de su historia?',
    emptyText:
      'Empiece por usted y añada luego a familiares y amigos. Las personas que nombre en un recuerdo aparecerán también aquí.',
    noPalaceTitle: 'Para un árbol genealógico hace falta un palacio',
    noPalaceText: 'Cree su propio palacio y podrá dibujar aquí su árbol genealógico.',
    choosePalace: 'Elegir un palacio',
    find: 'Buscar un nombre',
    nobodyFound: 'Nadie se llama así. Pruebe con una parte del nombre.',
  },
  tree: {
    title: 'Árbol genealógico',
    asTree: 'Árbol',
    dragHint: 'Arrastre para ver más',
    friends: 'Amigos',
    friendOf: 'Amistad con {{names}}',
    unlinked: 'Aún sin vínculo',
  },
  person: {
    editTitle: 'Editar esta persona',
    birthYear: 'Año de nacimiento',
    deathYear: 'Año de fallecimiento',
    yearsHint: 'Deje un año en blanco si no se sabe o no corresponde.',
    namesake: 'Ya hay alguien con este nombre. Los años ayudarán a distinguirlos.',
    choosePortrait: 'Elegir un retrato',
    removePortrait: 'Quitar el retrato',
    portraitGoes:
      'Al guardar, el retrato anterior pasa a «Eliminados hace poco», en Ajustes. Allí podrá recuperarlo durante 30 días.',
    leaveConsequence: 'Se perderá lo que ha escrito sobre esta persona.',
    deleteQuestion: '¿Eliminar a {{name}}?',
    deleteConsequence:
      'El nombre, el retrato y su lugar en el árbol desaparecerán para siempre. Todos los recuerdos siguen colgados.',
    deleteConfirm: 'Eliminar a esta persona',
    keep: 'Conservar a esta persona',
    memories: 'Recuerdos',
    noMemories:
      'Aún no hay. Al colgar o editar un recuerdo, añada a {{name}} en «¿Quién aparece?».',
    interviews: 'Entrevistas',
    noInterviews: 'No se ha grabado ninguna.',
  },
  relation: {
    title: 'Familia y amigos',
    add: 'Añadir familiar o amistad',
    question: '¿Qué relación tiene con {{name}}?',
    kind: {
      parent: 'Padre o madre',
      child: 'Hijo o hija',
      partner: 'Pareja',
      sibling: 'Hermano o hermana',
      friend: 'Amigo o amiga',
    },
    otherParent: '¿Quién es el otro progenitor de {{name}}?',
    nobodyOfThese: 'Otra persona, o no se sabe',
    remove: 'Quitar el vínculo con {{name}}',
    removeQuestion: '¿Quitar el vínculo con {{name}}?',
    removeConsequence: 'Las dos personas se quedan, con todos sus recuerdos.',
    removeConfirm: 'Quitar el vínculo',
  },
  earlier: {
    portrait: 'Retrato anterior de {{title}}',
    portraitRestored:
      '{{title}} vuelve a tener este retrato. Si otro había ocupado su lugar, ahora espera aquí.',
    portraitEraseConsequence:
      '{{name}}: esta foto desaparecerá. La persona sigue en el árbol. No se puede deshacer.',
    photo: 'Foto anterior de «{{title}}»',
    video: 'Vídeo anterior de «{{title}}»',
    voice: 'Nota de voz anterior de «{{title}}»',
    restored: 'Vuelve a estar en «{{title}}». Si algo había ocupado su lugar, ahora espera aquí.',
    eraseQuestion: '¿Borrar esto para siempre?',
    eraseConsequence:
      '{{name}}: este archivo desaparecerá. El recuerdo se conserva. No se puede deshacer.',
  },
};
