import type * as english from './en';

export const deviceProblems: typeof english.deviceProblems = {
  device_full:
    'Dieses Gerät konnte es nicht speichern, vermutlich weil sein Speicher voll ist. Schaffen Sie Platz und versuchen Sie es erneut. Nichts ist verloren.',
  file_lost:
    'Dieses Gerät hat die Datei nicht mehr. Bearbeiten Sie die Erinnerung und wählen Sie sie erneut.',
};

export const queue: typeof english.queue = {
  queue: {
    title: 'Wartet aufs Hochladen',
    held: 'Braucht Ihre Hilfe',
    notSent: 'Nicht gesendet',
    sending: 'Wird hochgeladen: {{percent}}\u00a0%',
    change: 'Änderungen warten aufs Hochladen',
    deletion: 'Wartet aufs Löschen',
    count_one: '{{count}} wartet aufs Hochladen',
    count_other: '{{count}} warten aufs Hochladen',
    heldCount_one: '{{count}} braucht Ihre Hilfe',
    heldCount_other: '{{count}} brauchen Ihre Hilfe',
    safe: 'Alles hier ist auf diesem Gerät gespeichert und wird von selbst hochgeladen, solange die App geöffnet ist.',
    stalled:
      'Der Palast ist gerade nicht erreichbar. Nichts geht verloren: Es geht von selbst weiter.',
    tryNow: 'Jetzt versuchen',
    retryAll: 'Alle erneut versuchen',
    emptyTitle: 'Nichts wartet',
    emptyText: 'Alles, was Sie gespeichert haben, ist im Palast.',
    move: 'In einen anderen Raum',
    saveFile: 'Datei auf diesem Gerät sichern',
    saveVoice: 'Sprachnotiz auf diesem Gerät sichern',
    discard: 'Verwerfen',
    discardQuestion: '„{{title}}“ verwerfen?',
    discardNew:
      'Diese Erinnerung ist noch nicht im Palast und lässt sich daher nicht wiederherstellen. Geschichte und Sprachnotiz gehen mit verloren.',
    discardChange: 'Ihre Änderungen gehen verloren. Die Erinnerung bleibt, wie sie im Palast ist.',
    discardConfirm: 'Ja, verwerfen',
    clash: 'Diese Erinnerung wurde geändert, während Sie schrieben. Ihr Text ist noch da.',
    compare: 'Vergleichen und wählen',
    mine: 'Ihre Fassung',
    theirs: 'Die andere Fassung',
    signOutQuestion: 'Noch ist nicht alles hochgeladen',
    signOutText:
      'Was wartet, kann auf diesem Gerät bleiben und wird hochgeladen, wenn Sie sich hier wieder anmelden. Wenn Sie es verwerfen, ist es verloren.',
    signOutKeep: 'Behalten und abmelden',
    signOutDiscard: 'Verwerfen und abmelden',
    saveAndNext: 'Speichern und weiter',
    skip: 'Überspringen',
  },
};
