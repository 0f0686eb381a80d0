import type { problems as english } from './en';

export const problems: typeof english = {
  field: {
    required: 'Bitte füllen Sie das aus.',
    too_long: 'Das ist zu lang. Es ist Platz für {{max}} Zeichen.',
    bad_email: 'Geben Sie eine vollständige E-Mail-Adresse ein, etwa anna@example.com.',
    own_address: 'Das ist Ihre eigene Adresse. Nennen Sie jemand anderen.',
    named_twice: 'Diese Adresse steht schon in der Liste.',
    not_the_same: 'Das stimmt nicht ganz überein. Geben Sie es so ein, wie es hier steht.',
    bad_code: 'Der Code hat sechs Ziffern.',
    bad_address: 'Geben Sie die Adresse des Servers ein, etwa palast.example.com.',
    bad_date:
      'Dieses Datum verstehen wir nicht. Schreiben Sie zum Beispiel 1962, Juli 1962 oder 14. Juli 1962.',
    bad_year:
      'Schreiben Sie das Jahr mit vier Ziffern, zum Beispiel 1938. Es darf nicht in der Zukunft liegen.',
    years_reversed: 'Das liegt vor dem Geburtsjahr.',
    unclear_order:
      'Beide Zahlen könnten der Monat sein. Schreiben Sie ihn aus, zum Beispiel 3. April 1962.',
    unclear_century: 'Schreiben Sie das Jahr mit vier Ziffern, zum Beispiel 1962.',
  },
  problem: {
    network:
      'Der Palast ist nicht erreichbar. Prüfen Sie die Verbindung, und versuchen Sie es noch einmal.',
    invalid_input: 'Hier stimmt etwas nicht. Bitte prüfen Sie Ihre Angaben.',
    sign_in_invalid:
      'Der Code oder Link ist falsch oder wurde schon benutzt. Prüfen Sie ihn, oder fordern Sie einen neuen an.',
    sign_in_expired: 'Der Code oder Link ist abgelaufen. Fordern Sie einen neuen an.',
    passkey_unknown:
      'Dieser Passkey öffnet hier kein Konto mehr. Melden Sie sich mit Ihrer E-Mail-Adresse an.',
    passkey_failed:
      'Der Passkey hat nicht funktioniert. Versuchen Sie es noch einmal. Per E-Mail können Sie sich immer anmelden.',
    passkey_exists: 'Dieses Gerät hat schon einen Passkey für Ihr Konto.',
    too_many_passkeys: 'Ein Konto kann 20 Passkeys haben. Entfernen Sie zuerst einen.',
    signed_out: 'Sie wurden abgemeldet. Bitte melden Sie sich wieder an.',
    no_access: 'Das gibt es nicht mehr, oder es wurde nicht mit Ihnen geteilt.',
    not_allowed: 'Das dürfen Sie hier nicht. Fragen Sie den Eigentümer des Palasts.',
    not_found: 'Das wurde nicht gefunden. Vielleicht wurde es gelöscht.',
    room_full:
      'Dieser Raum ist voll: Alle {{slots}} Plätze sind belegt. Fügen Sie einen Raum hinzu, oder wählen Sie einen anderen.',
    not_empty: 'Hier hängen Erinnerungen. Löschen geht erst, wenn nichts mehr hängt.',
    bin_full:
      '„Zuletzt gelöscht“ ist voll. Die ältesten Erinnerungen müssen erst endgültig gelöscht werden, und das kann nur der Eigentümer des Palasts.',
    last_wing: 'Ein Palast braucht mindestens einen Flügel, darum lässt sich dieser nicht löschen.',
    version_conflict:
      'Diese Erinnerung wurde geändert, während Sie schrieben. Ihr Text ist noch da.',
    upload_incomplete: 'Die Datei kam nicht vollständig an. Versuchen Sie es noch einmal.',
    quota_exceeded:
      'Für diese Datei reicht der Speicherplatz nicht mehr. Löschen Sie eine Erinnerung, oder fragen Sie den Betreiber des Servers nach dem Keeper-Tarif.',
    file_too_large:
      'Diese Datei ist zu groß. Ein Foto darf bis zu 25 MB groß sein, ein Video oder eine Sprachnotiz bis zu 500 MB.',
    file_empty: 'Diese Datei ist leer. Wählen Sie eine andere.',
    file_unsupported:
      'Diese Art Datei lässt sich hier nicht verwenden. Wählen Sie ein Foto, ein Video oder eine Tonaufnahme für eine Sprachnotiz.',
    file_damaged: 'Diese Datei ist beschädigt oder unvollständig. Versuchen Sie eine andere Kopie.',
    file_too_long: 'Das ist zu lang. Ein Video darf 5 Minuten dauern, eine Sprachnotiz 10.',
    too_many_pixels: 'Dieses Foto hat zu viele Bildpunkte. Wählen Sie eine kleinere Kopie.',
    years_reversed: 'Das Sterbejahr liegt vor dem Geburtsjahr.',
    keeper_only: 'Das gehört zum Keeper-Tarif.',
    too_many_interviews: 'In diesen Palast passen keine weiteren Interviews.',
    too_many_people:
      'Das sind zu viele Personen. Zu einer Erinnerung passen 100, in einen Palast 2.000.',
    relation_self: 'Niemand kann mit sich selbst verwandt oder befreundet sein.',
    relation_cycle:
      'Dann wäre jemand sein eigener Vorfahr. Prüfen Sie, wer Elternteil und wer Kind ist.',
    relation_conflict:
      'Die beiden sind schon auf eine Weise verwandt, die das ausschließt. Entfernen Sie zuerst diese Verbindung.',
    portrait_not_photo: 'Ein Porträt muss ein Foto sein. Wählen Sie eine andere Datei.',
    invite_self:
      'Das sind Sie selbst. Der Palast gehört Ihnen, Sie können schon jeden Raum betreten.',
    legacy_self: 'Das ist Ihre eigene Adresse. Nennen Sie jemand anderen.',
    legacy_not_active: 'Dieser Nachlassplan ist nicht aktiv, daher gibt es nichts zu bestätigen.',
    too_many_namings:
      'Sie haben heute schon viele Personen benannt. Versuchen Sie es morgen wieder.',
    invite_corridor:
      'Ein Flur hat keine eigenen Gäste. Laden Sie jemanden in einen Raum ein, dann gehört der Flur dazu.',
    invite_other_address:
      'Diese Einladung gilt für eine andere E-Mail-Adresse. Melden Sie sich mit der Adresse an, an die sie ging.',
    invite_expired: 'Diese Einladung ist abgelaufen. Bitten Sie um eine neue Einladung.',
    invite_closed:
      'Diese Einladung wurde schon benutzt oder zurückgezogen. Bitten Sie um eine neue Einladung.',
    too_many_invites:
      'Sie haben heute viele Einladungen verschickt. Versuchen Sie es morgen wieder.',
    rate_limited:
      'Das waren viele Versuche. Warten Sie ein paar Minuten, und versuchen Sie es dann noch einmal.',
    internal: 'Bei uns ist etwas schiefgegangen. Bitte versuchen Sie es noch einmal.',
    mail_failed: 'Die E-Mail ließ sich nicht senden. Versuchen Sie es gleich noch einmal.',
    busy: 'Im Palast ist gerade viel los. Versuchen Sie es gleich noch einmal.',
  },
};
