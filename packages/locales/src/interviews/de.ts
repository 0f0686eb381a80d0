import type { interviews as english } from './en';

export const interviews: typeof english = {
  topic: {
    childhood: 'Kindheit',
    work: 'Arbeit',
    love: 'Liebe',
    advice: 'Lebensrat',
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
    answers_one: '{{count}} Antwort',
    answers_other: '{{count}} Antworten',
    noPalaceTitle: 'Ein Interview braucht einen Palast',
    noPalaceText:
      'Legen Sie einen eigenen Palast an, dann können Sie hier Interviews aufnehmen. Wo Sie bei anderen Erinnerungen aufhängen dürfen, können Sie etwas dazu aufsprechen.',
  },
  interview: {
    place: 'Frage {{place}} von {{total}}',
    followUpPlace: 'Nachfrage zu Frage {{place}} von {{total}}',
    previous: 'Zurück',
    next: 'Nächste Frage',
    skip: 'Überspringen',
    stop: 'Später weiter',
    finish: 'Abschließen',
    delete: 'Dieses Interview löschen',
    deleteQuestion: 'Dieses Interview löschen?',
    deleteConsequence:
      'Alle Antworten werden mit gelöscht. {{days}} Tage lang können Sie es unterhalb Ihrer anderen Interviews wiederherstellen.',
    deleteConfirm: 'Interview löschen',
    eraseConsequence:
      'Die Aufnahmen und Notizen sind dann fort. Das lässt sich nicht rückgängig machen.',
  },
  answer: {
    record: 'Antwort aufnehmen',
    again: 'Neu aufnehmen',
    againQuestion: 'Diese Antwort neu aufnehmen?',
    againConfirm: 'Aufnahme ersetzen',
    remove: 'Entfernen',
    removeQuestion: 'Diese Aufnahme entfernen?',
    removeConfirm: 'Aufnahme entfernen',
    earlierStays:
      'Solange das Interview nicht abgeschlossen ist, können Sie die jetzige Aufnahme {{days}} Tage lang zurückholen.',
    putBack: 'Frühere Aufnahme zurückholen ({{length}})',
    note: 'Notiz',
    noteHint: 'Tippen Sie die Antwort, oder Namen und Daten daraus',
    noHurry: 'Lassen Sie sich Zeit. Jede Frage darf übersprungen werden.',
    onDevice: 'Auf diesem Gerät gesichert, wartet aufs Hochladen.',
    saved: 'Diese Antwort ist gespeichert.',
    play: 'Die Antwort anhören',
    pause: 'Die Antwort pausieren',
    seek: 'Stelle in der Antwort',
    preparing: 'Diese Antwort wird vorbereitet.',
    cannotPlay: 'Diese Antwort lässt sich hier nicht abspielen.',
  },
  unsent: {
    kept_one:
      '{{count}} Antwort ist auf diesem Gerät gesichert und wird von selbst hochgeladen, sobald es geht.',
    kept_other:
      '{{count}} Antworten sind auf diesem Gerät gesichert und werden von selbst hochgeladen, sobald es geht.',
    refused: 'Nicht jede Antwort ließ sich hochladen. Sie sind noch auf diesem Gerät.',
    atRisk:
      'Dieses Gerät konnte eine Antwort nicht sichern, wohl weil sein Speicher voll ist. Lassen Sie die App offen, bis sie hochgeladen ist.',
    show: 'Ansehen, was wartet',
    saveCopy: 'Aufnahme als Datei speichern',
    discardQuestion: 'Diese Antwort verwerfen?',
    discardConsequence: 'Was noch nicht im Palast angekommen ist, geht für immer verloren.',
  },
  followUp: {
    waiting: 'Eine Nachfrage wird gesucht. Sie müssen nicht darauf warten.',
    model: 'Eine Nachfrage, von KI geschrieben',
    prepared: 'Eine vorbereitete Nachfrage',
    takeUp: 'Auch beantworten',
    another: 'Eine andere',
  },
  draft: {
    ask: 'Geschichte aus den Notizen entwerfen',
    waiting: 'Das kann eine Minute dauern. Sie können inzwischen weitermachen.',
    model:
      'KI hat diesen Entwurf aus Ihren Notizen geschrieben. Er kann Fehler enthalten, also lesen und verbessern Sie ihn.',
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
    notesArePrivate: 'Besucher sehen sie nicht. Sie lesen nur die Geschichte.',
    save: 'Als Erinnerung speichern',
    doneTitle: 'Dieses Interview ist abgeschlossen',
    doneText: 'Es wurde als Erinnerung gespeichert.',
    open: 'Erinnerung öffnen',
  },
  topicTitle: {
    childhood: '{{name}} über die Kindheit',
    work: '{{name}} über die Arbeit',
    love: '{{name}} über die Liebe',
    advice: 'Lebensrat von {{name}}',
  },
};
