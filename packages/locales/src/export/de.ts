import type { exporting as english } from './en';

export const exporting: typeof english = {
  export: {
    title: 'Alles exportieren',
    intro:
      'Eine ZIP-Datei mit Ihren Fotos, Videos und Tonaufnahmen, so wie Sie sie hochgeladen haben, und mit allen Geschichten, Personen und Interviews. Sie lässt sich ohne diese App öffnen.',
    ask: 'Meinen Export vorbereiten',
    askAgain: 'Noch einmal vorbereiten',
    queued:
      'Ihr Export wird vorbereitet und jede Datei geprüft. Sie können diese Seite verlassen: Wir schreiben Ihnen, wenn er fertig ist.',
    failed: 'Der Export hat nicht geklappt. In Ihrem Palast hat sich nichts geändert.',
    gone: 'Der geöffnete Link ist abgelaufen oder gehört zu einem anderen Konto. Sie sind als {{email}} angemeldet.',
    ready: 'Ihr Export ist fertig',
    holds_one: '{{count, number}} Erinnerung, etwa {{size}}',
    holds_other: '{{count, number}} Erinnerungen, etwa {{size}}',
    damaged_one:
      '{{count, number}} Eintrag ist auf dem Server beschädigt und fehlt. Welcher, steht in MISSING.txt in der ZIP-Datei.',
    damaged_other:
      '{{count, number}} Einträge sind auf dem Server beschädigt und fehlen. Welche, steht in MISSING.txt in der ZIP-Datei.',
    download: 'ZIP-Datei herunterladen',
    downloading: 'Wird heruntergeladen. Lassen Sie die App geöffnet.',
    started: 'Ihr Browser lädt die Datei herunter. Sie finden sie bei Ihren Downloads.',
    noRoom:
      'Auf diesem Gerät ist zu wenig Platz frei. Öffnen Sie den Link unten an einem Computer.',
    elsewhere: 'Auf einem anderen Gerät',
    onlyYou: 'Dieser Link gilt bis zum {{date}}, und nur nach der Anmeldung als {{email}}.',
    message: 'Mein Export aus Family Memory Palace',
  },
};
