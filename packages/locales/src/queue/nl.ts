import type * as english from './en';

export const deviceProblems: typeof english.deviceProblems = {
  device_full:
    'Dit apparaat kon het niet bewaren, waarschijnlijk omdat het vol is. Maak wat ruimte en probeer het opnieuw. Er is niets verloren gegaan.',
  file_lost:
    'Dit apparaat heeft het bestand niet meer. Wijzig de herinnering en kies het bestand opnieuw.',
};

export const queue: typeof english.queue = {
  queue: {
    title: 'Wacht op uploaden',
    held: 'Vraagt uw aandacht',
    notSent: 'Niet geüpload',
    sending: 'Uploaden: {{percent}}',
    change: 'Wijzigingen wachten op uploaden',
    deletion: 'Wacht op verwijderen',
    count_one: '{{count, number}} wacht op uploaden',
    count_other: '{{count, number}} wachten op uploaden',
    heldCount_one: '{{count, number}} vraagt uw aandacht',
    heldCount_other: '{{count, number}} vragen uw aandacht',
    safe: 'Deze zijn op dit apparaat bewaard en worden vanzelf geüpload zolang de app open is.',
    stalled:
      'Het paleis is nu even niet bereikbaar. Er gaat niets verloren: het gaat vanzelf verder.',
    tryNow: 'Nu proberen',
    retryAll: 'Alles opnieuw proberen',
    emptyTitle: 'Er wacht niets',
    emptyText: 'Alles wat u hebt opgeslagen, is in het paleis.',
    move: 'Naar een andere kamer',
    saveFile: 'Bestand op dit apparaat opslaan',
    saveVoice: 'Spraakbericht op dit apparaat opslaan',
    discard: 'Weggooien',
    discardQuestion: '‘{{title}}’ weggooien?',
    discardNew:
      'Dit is nog niet in het paleis en kan dus niet worden teruggezet. Het verhaal en het spraakbericht verdwijnen ook.',
    discardChange: 'Uw wijzigingen gaan verloren. De herinnering blijft zoals ze in het paleis is.',
    discardConfirm: 'Ja, weggooien',
    compare: 'Vergelijken en kiezen',
    mine: 'Uw versie',
    theirs: 'De andere versie',
    signOutQuestion: 'Nog niet alles is geüpload',
    signOutText:
      'Wat nog wacht, kan op dit apparaat blijven en wordt geüpload als u hier weer inlogt. Als u het weggooit, is het verloren.',
    signOutKeep: 'Bewaren en uitloggen',
    signOutDiscard: 'Weggooien en uitloggen',
    saveAndNext: 'Opslaan en volgende',
  },
};
