import type { exporting as english } from './en';

export const exporting: typeof english = {
  export: {
    title: 'Alles exporteren',
    intro:
      'Eén zipbestand met uw foto’s, video’s en opnames zoals u ze hebt geüpload, en alle verhalen, personen en interviews. U kunt het zonder deze app openen.',
    ask: 'Mijn export klaarzetten',
    askAgain: 'Opnieuw klaarzetten',
    queued:
      'Uw export wordt klaargezet en elk bestand gecontroleerd. U kunt deze pagina verlaten: u krijgt een e-mail als hij klaar is.',
    failed: 'De export is niet gelukt. In uw paleis is niets veranderd.',
    gone: 'De link die u opende is verlopen, of hoort bij een ander account. U bent ingelogd als {{email}}.',
    ready: 'Uw export staat klaar',
    holds_one: '{{count, number}} herinnering, ongeveer {{size}}',
    holds_other: '{{count, number}} herinneringen, ongeveer {{size}}',
    damaged_one:
      '{{count, number}} onderdeel is op de server beschadigd en ontbreekt. In MISSING.txt in het zipbestand staat welk.',
    damaged_other:
      '{{count, number}} onderdelen zijn op de server beschadigd en ontbreken. In MISSING.txt in het zipbestand staat welke.',
    download: 'Zipbestand downloaden',
    downloading: 'Bezig met downloaden. Laat de app open.',
    started: 'Uw browser downloadt het bestand. U vindt het bij uw downloads.',
    noRoom: 'Dit apparaat heeft te weinig vrije ruimte. Open de link hieronder op een computer.',
    elsewhere: 'Op een ander apparaat',
    onlyYou: 'Deze link werkt tot {{date}}, en alleen na inloggen als {{email}}.',
    message: 'Mijn export uit Family Memory Palace',
  },
};
