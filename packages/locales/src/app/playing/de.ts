export const playing = {
  video: {
    choose: 'Video wählen',
    change: 'Anderes Video wählen',
    film: 'Video aufnehmen',
    preview: 'Das gewählte Video',
    tooLong:
      'Dieses Video ist länger als {{minutes}} Minuten. Kürzen Sie es, oder wählen Sie ein anderes.',
    play: 'Video abspielen',
    preparing: 'Das Video wird vorbereitet.',
    cannotPlay: 'Dieses Video ist sicher verwahrt, lässt sich hier aber nicht abspielen.',
  },
  voice: {
    title: 'Sprachnotiz',
    hint: 'Erzählen Sie mit Ihrer eigenen Stimme, bis zu {{minutes}} Minuten lang.',
    record: 'Sprachnotiz aufnehmen',
    recording: 'Aufnahme läuft',
    takeYourTime: 'Sprechen Sie wie immer. Sie haben {{minutes}} Minuten Zeit.',
    level: 'Lautstärke',
    stop: 'Aufnahme beenden',
    atLimit:
      'Die {{minutes}} Minuten sind um. Alles, was Sie bis dahin gesagt haben, ist aufgenommen.',
    interrupted:
      'Die Aufnahme wurde unterbrochen. Alles, was Sie bis dahin gesagt haben, ist aufgenommen.',
    tooShort: 'Das war zu kurz. Versuchen Sie es noch einmal.',
    unavailable:
      'Es konnte nichts aufgenommen werden. Prüfen Sie, ob ein Mikrofon da ist und keine andere App es nutzt.',
    deniedOnPhone:
      'Sie können nicht aufnehmen, weil diese App das Mikrofon nicht nutzen darf. In den Einstellungen Ihres Geräts können Sie es erlauben.',
    deniedInBrowser:
      'Sie können nicht aufnehmen, weil diese Seite das Mikrofon nicht nutzen darf. Über das Symbol neben der Adresse im Browser können Sie es erlauben.',
    play: 'Sprachnotiz anhören',
    pause: 'Sprachnotiz anhalten',
    listen: 'Anhören',
    pauseShort: 'Anhalten',
    seek: 'Stelle in der Sprachnotiz',
    time: '{{position}} von {{length}}',
    preparing: 'Die Sprachnotiz wird vorbereitet.',
    cannotPlay: 'Diese Sprachnotiz lässt sich hier nicht abspielen.',
    remove: 'Sprachnotiz entfernen',
    removeQuestion: 'Diese Sprachnotiz entfernen?',
    removeConsequence: 'Diese Aufnahme geht verloren. Sie können eine neue machen.',
    removeConfirm: 'Entfernen',
  },
};
