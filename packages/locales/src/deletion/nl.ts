import type { deletion as english } from './en';

export const deletion: typeof english = {
  deletion: {
    title: 'Account verwijderen',
    warning:
      'Dit is voorgoed. Niemand kan er iets van terugzetten, en er blijft niets in ‘Onlangs verwijderd’ staan.',
    whatGoes: 'Wat er wordt verwijderd',
    palace: 'Uw paleis ‘{{name}}’',
    everyRoom: 'Alle kamers, en alles wat u of anderen er hebben opgehangen.',
    memories_one: '{{count, number}} herinnering',
    memories_other: '{{count, number}} herinneringen',
    people_one: '{{count, number}} persoon in de stamboom',
    people_other: '{{count, number}} personen in de stamboom',
    interviews_one: '{{count, number}} interview',
    interviews_other: '{{count, number}} interviews',
    visitors_one: '{{count, number}} bezoeker kan er niet meer in',
    visitors_other: '{{count, number}} bezoekers kunnen er niet meer in',
    contributed_one:
      '{{count, number}} herinnering die u in het paleis van een ander hebt opgehangen',
    contributed_other:
      '{{count, number}} herinneringen die u in paleizen van anderen hebt opgehangen',
    waiting: 'Wat op dit apparaat nog op uploaden wacht',
    waitingHint: 'Het komt niet in een export en blijft ook niet bij de familie.',
    accountHint:
      'Uw naam, e-mailadres, passkeys, exports en nalatenschapsplan. U wordt op elk apparaat uitgelogd.',
    unlessLeft: 'Tenzij u hieronder ‘Aan de familie laten’ aanzet.',
    leave: 'Aan de familie laten',
    leaveHint: 'Wat u in paleizen van anderen hebt opgehangen, blijft daar, zonder uw naam.',
    handedOn: 'Een paleis dat u hebt overgedragen, houdt alles wat erin is.',
    keepCopy: 'Bewaar eerst een kopie',
    keepCopyHint:
      'Misschien bestaat dit alles nergens anders. Download uw export voordat u verdergaat, want ook de link wordt verwijderd.',
    confirm: 'Weet u het zeker?',
    typeName: 'Typ de naam van het paleis: {{text}}',
    typeAddress: 'Typ uw e-mailadres: {{text}}',
    submit: 'Alles voorgoed verwijderen',
    changed:
      'Er is niets verwijderd, omdat uw paleizen intussen zijn veranderd. Lees deze pagina nog eens.',
    doneTitle: 'Uw account is verwijderd',
    doneText:
      'U bent overal uitgelogd en uw bestanden worden nu gewist. U bent altijd welkom om opnieuw te beginnen.',
  },
};
