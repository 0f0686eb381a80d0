import type { people as english } from './en';

export const people: typeof english = {
  people: {
    inMemory: 'Wer ist darauf zu sehen?',
    add: 'Person hinzufügen',
    untag: '{{name}} entfernen',
    open: 'Alle Erinnerungen an {{name}}',
    name: 'Name',
    pickHint: 'Wählen Sie unten jemanden, oder geben Sie einen neuen Namen ein.',
    firstHint: 'Geben Sie einen Namen ein, etwa Anna oder Opa Hans.',
    addNamed: '„{{name}}“ hinzufügen',
    isNew: 'Eine neue Person',
    alreadyChosen: 'Schon gewählt',
    born: 'Geboren {{year}}',
    died: 'Gestorben {{year}}',
    emptyTitle: 'Wer gehört zu Ihrer Geschichte?',
    emptyText:
      'Beginnen Sie mit sich selbst, dann mit Familie und Freunden. Wen Sie in einer Erinnerung nennen, erscheint auch hier.',
    noPalaceTitle: 'Für einen Stammbaum brauchen Sie einen Palast',
    noPalaceText: 'Bauen Sie einen eigenen Palast, dann können Sie hier Ihren Stammbaum zeichnen.',
    choosePalace: 'Palast wählen',
    find: 'Namen suchen',
    nobodyFound: 'Niemand heißt so. Versuchen Sie einen Teil des Namens.',
  },
  tree: {
    title: 'Stammbaum',
    asTree: 'Baum',
    dragHint: 'Zum Erkunden ziehen',
    friends: 'Freunde',
    friendOf: 'Befreundet mit {{names}}',
    unlinked: 'Noch nicht verbunden',
  },
  person: {
    editTitle: 'Diese Person bearbeiten',
    birthYear: 'Geburtsjahr',
    deathYear: 'Sterbejahr',
    yearsHint: 'Lassen Sie ein Jahr leer, wenn es unbekannt ist oder nicht zutrifft.',
    namesake: 'Jemand trägt diesen Namen schon. Jahreszahlen helfen beim Unterscheiden.',
    choosePortrait: 'Porträt wählen',
    removePortrait: 'Porträt entfernen',
    portraitGoes:
      'Beim Speichern kommt das bisherige Porträt zu „Zuletzt gelöscht“ in den Einstellungen. Dort können Sie es 30 Tage lang zurückholen.',
    leaveConsequence: 'Ihre Angaben zu dieser Person gehen verloren.',
    deleteQuestion: '{{name}} löschen?',
    deleteConsequence:
      'Name, Porträt und Platz im Stammbaum sind dann endgültig weg. Alle Erinnerungen bleiben hängen.',
    deleteConfirm: 'Diese Person löschen',
    keep: 'Diese Person behalten',
    memories: 'Erinnerungen',
    noMemories:
      'Noch keine. Fügen Sie {{name}} beim Aufhängen oder Bearbeiten unter „Wer ist darauf zu sehen?“ hinzu.',
    interviews: 'Interviews',
    noInterviews: 'Es wurde noch keines aufgenommen.',
  },
  relation: {
    title: 'Familie und Freunde',
    add: 'Familie oder Freunde hinzufügen',
    question: 'Wie steht diese Person zu {{name}}?',
    kind: {
      parent: 'Vater oder Mutter',
      child: 'Kind',
      partner: 'Partner oder Partnerin',
      sibling: 'Bruder oder Schwester',
      friend: 'Freund oder Freundin',
    },
    otherParent: 'Wer ist der andere Elternteil von {{name}}?',
    nobodyOfThese: 'Jemand anderes oder unbekannt',
    remove: 'Verbindung zu {{name}} entfernen',
    removeQuestion: 'Verbindung zu {{name}} entfernen?',
    removeConsequence: 'Beide Personen bleiben, mit all ihren Erinnerungen.',
    removeConfirm: 'Verbindung entfernen',
  },
  earlier: {
    portrait: 'Früheres Porträt von {{title}}',
    portraitRestored:
      '{{title}} hat wieder dieses Porträt. Falls ein anderes es ersetzt hatte, liegt das jetzt hier.',
    portraitEraseConsequence:
      '{{name}}: Dieses Foto ist dann weg. Die Person selbst bleibt. Das lässt sich nicht rückgängig machen.',
    photo: 'Früheres Foto von „{{title}}“',
    video: 'Früheres Video von „{{title}}“',
    voice: 'Frühere Sprachnotiz von „{{title}}“',
    restored:
      'Die Datei ist wieder in „{{title}}“. Falls eine andere sie ersetzt hatte, liegt diese jetzt hier.',
    eraseQuestion: 'Dies endgültig löschen?',
    eraseConsequence:
      '{{name}}: Diese Datei ist dann weg. Die Erinnerung selbst bleibt. Das lässt sich nicht rückgängig machen.',
  },
};
