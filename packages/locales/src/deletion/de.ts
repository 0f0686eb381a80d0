import type { deletion as english } from './en';

export const deletion: typeof english = {
  deletion: {
    title: 'Konto löschen',
    warning:
      'Das ist endgültig. Niemand kann etwas davon zurückholen, und nichts bleibt unter „Zuletzt gelöscht“.',
    whatGoes: 'Was gelöscht wird',
    palace: 'Ihr Palast „{{name}}“',
    everyRoom: 'Alle Räume und alles, was Sie oder andere dort aufgehängt haben.',
    memories_one: '{{count, number}} Erinnerung',
    memories_other: '{{count, number}} Erinnerungen',
    people_one: '{{count, number}} Person im Stammbaum',
    people_other: '{{count, number}} Personen im Stammbaum',
    interviews_one: '{{count, number}} Interview',
    interviews_other: '{{count, number}} Interviews',
    visitors_one: '{{count, number}} Gast verliert den Zugang',
    visitors_other: '{{count, number}} Gäste verlieren den Zugang',
    contributed_one:
      '{{count, number}} Erinnerung, die Sie im Palast eines anderen aufgehängt haben',
    contributed_other:
      '{{count, number}} Erinnerungen, die Sie in Palästen anderer aufgehängt haben',
    waiting: 'Was auf diesem Gerät noch aufs Hochladen wartet',
    waitingHint: 'Es kommt in keinen Export und bleibt auch nicht bei der Familie.',
    accountHint:
      'Ihr Name, Ihre E-Mail-Adresse, Passkeys, Exporte und Ihr Nachlassplan. Sie werden auf allen Geräten abgemeldet.',
    unlessLeft: 'Es sei denn, Sie schalten unten „Der Familie überlassen“ ein.',
    leave: 'Der Familie überlassen',
    leaveHint: 'Was Sie in Palästen anderer aufgehängt haben, bleibt dort, ohne Ihren Namen.',
    handedOn: 'Ein Palast, den Sie übergeben haben, behält alles, was darin ist.',
    keepCopy: 'Sichern Sie zuerst eine Kopie',
    keepCopyHint:
      'Vielleicht gibt es all das nirgends sonst. Laden Sie Ihren Export herunter, bevor Sie fortfahren, denn auch sein Link wird gelöscht.',
    confirm: 'Sind Sie sicher?',
    typeName: 'Geben Sie den Namen des Palasts ein: {{text}}',
    typeAddress: 'Geben Sie Ihre E-Mail-Adresse ein: {{text}}',
    submit: 'Alles endgültig löschen',
    changed:
      'Es wurde nichts gelöscht, weil sich Ihre Paläste inzwischen geändert haben. Bitte lesen Sie diese Seite noch einmal.',
    doneTitle: 'Ihr Konto wurde gelöscht',
    doneText:
      'Sie sind überall abgemeldet, und Ihre Dateien werden jetzt gelöscht. Sie können jederzeit gern neu beginnen.',
  },
};
