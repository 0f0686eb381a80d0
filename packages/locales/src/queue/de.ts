import type * as english from './en';

export const deviceProblems: typeof english.deviceProblems = {
  device_full:
    'Dieses Gerät konnte es nicht speichern, vermutlich weil es voll ist. Schaffen Sie Platz, und versuchen Sie es noch einmal. Nichts ist verloren.',
  file_lost:
    'Dieses Gerät hat die Datei nicht mehr. Bearbeiten Sie die Erinnerung, und wählen Sie die Datei noch einmal.',
};

export const queue: typeof english.queue = {
  queue: {
    title: 'Wartet aufs Hochladen',
    held: 'Braucht Ihre Hilfe',
    notSent: 'Nicht hochgeladen',
    sending: 'Wird hochgeladen: {{percent}}',
    change: 'Änderungen warten aufs Hochladen',
    deletion: 'Wartet aufs Löschen',
    count_one: '{{count, number}} wartet aufs Hochladen',
    count_other: '{{count, number}} warten aufs Hochladen',
    heldCount_one: '{{count, number}} braucht Ihre Hilfe',
    heldCount_other: '{{count, number}} brauchen Ihre Hilfe',
    safe: 'Alles hier ist auf diesem Gerät gespeichert und wird von selbst hochgeladen, solange die App geöffnet ist.',
    stalled:
      'Der Palast ist gerade nicht erreichbar. Nichts geht verloren: Es geht von selbst weiter.',
    tryNow: 'Jetzt versuchen',
    retryAll: 'Alle noch einmal versuchen',
    emptyTitle: 'Nichts wartet',
    emptyText: 'Alles, was Sie gespeichert haben, ist im Palast.',
    move: 'In einen anderen Raum',
    saveFile: 'Datei auf diesem Gerät speichern',
    saveVoice: 'Sprachnotiz auf diesem Gerät speichern',
    discard: 'Verwerfen',
    discardQuestion: '„{{title}}“ verwerfen?',
    discardNew:
      'Diese Erinnerung ist noch nicht im Palast und lässt sich daher nicht zurückholen. Auch Geschichte und Sprachnotiz gehen verloren.',
    discardChange: 'Ihre Änderungen gehen verloren. Die Erinnerung bleibt, wie sie im Palast ist.',
    discardConfirm: 'Ja, verwerfen',
    compare: 'Vergleichen und wählen',
    mine: 'Ihre Fassung',
    theirs: 'Die andere Fassung',
    signOutQuestion: 'Noch ist nicht alles hochgeladen',
    signOutText:
      'Was wartet, kann auf diesem Gerät bleiben und wird hochgeladen, wenn Sie sich hier wieder anmelden. Wenn Sie es verwerfen, ist es verloren.',
    signOutKeep: 'Behalten und abmelden',
    signOutDiscard: 'Verwerfen und abmelden',
    saveAndNext: 'Speichern und weiter',
  },
};
