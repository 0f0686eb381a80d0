import type { interviews as english } from './en';

export const interviews: typeof english = {
  topic: {
    childhood: 'Kindheit',
    work: 'Arbeit',
    love: 'Liebe',
    advice: 'Ratschläge',
  },
  record: {
    intro:
      'Setzen Sie sich mit jemandem zusammen, oder nehmen Sie sich allein Zeit. Zehn Fragen bringen das Erzählen in Gang.',
    new: 'Ein neues Interview',
    who: 'Wer erzählt?',
    choosePerson: 'Person wählen',
    about: 'Thema',
    begin: 'Interview beginnen',
    goOn: 'Dieses Interview fortsetzen',
    resume: 'Fortsetzen',
    unfinished: 'Noch nicht abgeschlossen',
    finished: 'Abgeschlossene Interviews',
    answers_zero: 'Noch keine Antworten',
    answers_one: '{{count, number}} Antwort',
    answers_other: '{{count, number}} Antworten',
    noPalaceTitle: 'Für ein Interview brauchen Sie einen Palast',
    noPalaceText:
      'Bauen Sie einen eigenen Palast, dann können Sie hier Interviews aufnehmen. Wenn Sie bei anderen eine Erinnerung aufhängen, können Sie eine Sprachnotiz hinzufügen.',
  },
  interview: {
    place: 'Frage {{place}} von {{total}}',
    followUpPlace: 'Nachfrage zu Frage {{place}} von {{total}}',
    previous: 'Vorige',
    next: 'Nächste Frage',
    stop: 'Später weiter',
    delete: 'Dieses Interview löschen',
    deleteQuestion: 'Dieses Interview löschen?',
    deleteConsequence:
      'Alle Antworten werden mitgelöscht. {{days}} Tage lang können Sie es zurückholen, unterhalb Ihrer anderen Interviews.',
    deleteConfirm: 'Interview löschen',
    eraseConsequence:
      'Die Aufnahmen und Notizen sind dann weg. Das lässt sich nicht rückgängig machen.',
  },
  answer: {
    record: 'Antwort aufnehmen',
    again: 'Neu aufnehmen',
    againQuestion: 'Diese Antwort neu aufnehmen?',
    againConfirm: 'Aufnahme ersetzen',
    removeQuestion: 'Diese Aufnahme entfernen?',
    removeConfirm: 'Aufnahme entfernen',
    earlierStays:
      'Solange das Interview nicht abgeschlossen ist, können Sie die jetzige Aufnahme {{days}} Tage lang zurückholen.',
    putBack: 'Frühere Aufnahme zurückholen ({{length}})',
    note: 'Notiz',
    noteHint: 'Schreiben Sie die Antwort auf, oder nur Namen und Jahreszahlen',
    noHurry: 'Lassen Sie sich Zeit. Sie dürfen jede Frage überspringen.',
    onDevice: 'Auf diesem Gerät gespeichert, wartet aufs Hochladen.',
    saved: 'Diese Antwort ist gespeichert.',
    play: 'Die Antwort anhören',
    pause: 'Die Antwort anhalten',
    seek: 'Stelle in der Antwort',
    preparing: 'Diese Antwort wird vorbereitet.',
    cannotPlay: 'Diese Antwort lässt sich hier nicht abspielen.',
  },
  unsent: {
    kept_one:
      '{{count, number}} Antwort ist auf diesem Gerät gespeichert und wird von selbst hochgeladen, sobald es geht.',
    kept_other:
      '{{count, number}} Antworten sind auf diesem Gerät gespeichert und werden von selbst hochgeladen, sobald es geht.',
    refused: 'Nicht alle Antworten ließen sich hochladen. Sie sind noch auf diesem Gerät.',
    atRisk:
      'Dieses Gerät konnte eine Antwort nicht speichern, vermutlich weil es voll ist. Lassen Sie die App geöffnet, bis die Antwort hochgeladen ist.',
    show: 'Ansehen, was wartet',
    saveCopy: 'Aufnahme als Datei speichern',
    discardQuestion: 'Diese Antwort verwerfen?',
    discardConsequence: 'Was noch nicht im Palast angekommen ist, geht für immer verloren.',
  },
  followUp: {
    waiting: 'Wir suchen eine Nachfrage. Sie müssen nicht darauf warten.',
    model: 'Eine Nachfrage, von einer KI geschrieben',
    prepared: 'Eine vorbereitete Nachfrage',
    takeUp: 'Auch beantworten',
    another: 'Eine andere',
  },
  draft: {
    ask: 'Geschichte aus den Notizen entwerfen',
    waiting: 'Das kann eine Minute dauern. Sie können inzwischen weitermachen.',
    model:
      'Eine KI hat diesen Entwurf aus Ihren Notizen geschrieben. Er kann Fehler enthalten. Bitte lesen und verbessern Sie ihn.',
    notes:
      'Dieser Entwurf besteht aus Ihren Notizen, der Reihe nach. Ändern Sie ihn nach Belieben.',
    append: 'Unter meinen Text setzen',
    replace: 'Meinen Text ersetzen',
    decline: 'Nur meinen Text behalten',
  },
  finish: {
    title: 'Interview abschließen',
    intro:
      'Es wird zu einer Erinnerung. Wer den Raum besucht, kann die Geschichte lesen und die Aufnahmen hören.',
    nothingYet:
      'Es gibt noch keine Antworten. Gehen Sie zurück, und sprechen oder tippen Sie mindestens eine.',
    storyHint: 'Was soll die Familie von diesem Gespräch wissen?',
    notes: 'Ihre Notizen',
    notesArePrivate: 'Gäste sehen Ihre Notizen nicht, nur die Geschichte.',
    save: 'Als Erinnerung speichern',
    doneTitle: 'Dieses Interview ist abgeschlossen',
    doneText: 'Es wurde als Erinnerung gespeichert.',
    open: 'Erinnerung öffnen',
  },
  topicTitle: {
    childhood: '{{name}} über die Kindheit',
    work: '{{name}} über die Arbeit',
    love: '{{name}} über die Liebe',
    advice: 'Ratschläge von {{name}}',
  },
};
