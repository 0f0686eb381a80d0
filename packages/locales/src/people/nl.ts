import type { people as english } from './en';

export const people: typeof english = {
  people: {
    inMemory: 'Wie staan erop?',
    add: 'Persoon toevoegen',
    untag: '{{name}} weghalen',
    open: 'Alle herinneringen aan {{name}}',
    name: 'Naam',
    pickHint: 'Kies hieronder iemand, of typ een nieuwe naam.',
    firstHint: 'Typ een naam, zoals Anna of opa Jan.',
    addNamed: '‘{{name}}’ toevoegen',
    isNew: 'Een nieuwe persoon',
    alreadyChosen: 'Al gekozen',
    born: 'Geboren in {{year}}',
    died: 'Overleden in {{year}}',
    emptyTitle: 'Wie horen er in uw verhaal?',
    emptyText:
      'Begin met uzelf en voeg dan familie en vrienden toe. Wie u in een herinnering noemt, komt hier ook te staan.',
    noPalaceTitle: 'Voor een stamboom hebt u een paleis nodig',
    noPalaceText: 'Maak een eigen paleis, dan kunt u hier uw stamboom tekenen.',
    choosePalace: 'Kies een paleis',
    find: 'Zoek een naam',
    nobodyFound: 'Niemand heet zo. Probeer een deel van de naam.',
  },
  tree: {
    title: 'Stamboom',
    asTree: 'Boom',
    dragHint: 'Sleep voor meer',
    friends: 'Vrienden',
    friendOf: 'Bevriend met {{names}}',
    unlinked: 'Nog niet verbonden',
  },
  person: {
    editTitle: 'Deze persoon wijzigen',
    birthYear: 'Geboortejaar',
    deathYear: 'Jaar van overlijden',
    yearsHint: 'Laat een jaar leeg als het onbekend of niet van toepassing is.',
    namesake: 'Er is al iemand met deze naam. Jaartallen helpen om ze uit elkaar te houden.',
    choosePortrait: 'Portret kiezen',
    removePortrait: 'Portret weghalen',
    portraitGoes:
      'Als u opslaat, gaat het vorige portret naar ‘Onlangs verwijderd’, bij Instellingen. Daar kunt u het nog 30 dagen terugzetten.',
    leaveConsequence: 'Wat u over deze persoon hebt ingevuld, gaat verloren.',
    deleteQuestion: '{{name}} verwijderen?',
    deleteConsequence:
      'De naam, het portret en de plek in de stamboom verdwijnen voorgoed. Alle herinneringen blijven hangen.',
    deleteConfirm: 'Deze persoon verwijderen',
    keep: 'Deze persoon houden',
    memories: 'Herinneringen',
    noMemories:
      'Nog geen. Voeg {{name}} toe bij ‘Wie staan erop?’ als u een herinnering ophangt of wijzigt.',
    interviews: 'Interviews',
    noInterviews: 'Er is nog geen interview opgenomen.',
  },
  relation: {
    title: 'Familie en vrienden',
    add: 'Familie of vriend toevoegen',
    question: 'Welke band heeft deze persoon met {{name}}?',
    kind: {
      parent: 'Vader of moeder',
      child: 'Kind',
      partner: 'Partner',
      sibling: 'Broer of zus',
      friend: 'Vriend of vriendin',
    },
    otherParent: 'Wie is de andere ouder van {{name}}?',
    nobodyOfThese: 'Iemand anders, of onbekend',
    remove: 'De band met {{name}} weghalen',
    removeQuestion: 'De band met {{name}} weghalen?',
    removeConsequence: 'Beide personen blijven, met al hun herinneringen.',
    removeConfirm: 'Band weghalen',
  },
  earlier: {
    portrait: 'Eerder portret van {{title}}',
    portraitRestored:
      '{{title}} heeft dit portret weer. Was er een ander voor in de plaats gekomen, dan staat dat nu hier.',
    portraitEraseConsequence:
      '{{name}}: deze foto verdwijnt. De persoon zelf blijft. Dit kunt u niet ongedaan maken.',
    photo: 'Eerdere foto van ‘{{title}}’',
    video: 'Eerdere video van ‘{{title}}’',
    voice: 'Eerder spraakbericht van ‘{{title}}’',
    restored:
      'Het zit weer in ‘{{title}}’. Was er iets voor in de plaats gekomen, dan staat dat nu hier.',
    eraseQuestion: 'Dit voorgoed wissen?',
    eraseConsequence:
      '{{name}}: dit bestand verdwijnt. De herinnering zelf blijft. Dit kunt u niet ongedaan maken.',
  },
};
