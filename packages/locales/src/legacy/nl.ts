import type { legacy as english } from './en';

export const legacy: typeof english = {
  legacy: {
    title: 'Nalatenschapsplan',
    intro:
      'Kies wie er later voor ‘{{palace}}’ zorgt, als u er niet meer bent. U kunt dit altijd veranderen.',
    choosePalace: 'Elk van uw paleizen heeft een eigen plan.',
    noPalace: 'Zodra u een eigen paleis hebt, kiest u hier wie er later voor zorgt.',
    status: {
      none: 'Nog geen plan',
      draft: 'Het plan is nog niet compleet',
      active: 'Het plan is actief',
      confirmed: 'De overdracht is begonnen',
      transferred: 'Het paleis is overgedragen',
      cancelled: 'Het plan is ingetrokken',
    },
    meaning: {
      none: 'Kies een vertrouwenspersoon en minstens één erfgenaam.',
      draft: 'Het wordt actief zodra er een vertrouwenspersoon en minstens één erfgenaam in staan.',
      active:
        'Als {{verifier}} uw overlijden bevestigt, mailen we u en wachten we {{days}} dagen. Logt u in, dan verandert er niets. Anders gaat het paleis naar {{heir}}.',
      cancelled: 'Het paleis gaat naar niemand over. Sla het plan op om het weer te laten gelden.',
    },
    progress: {
      printed:
        'Deze server verstuurt geen e-mail. De eigenaar is dus niet ingelicht en de {{days}} dagen lopen niet. Vraag de beheerder van de server om e-mail in te stellen.',
      unsent:
        'De e-mail aan de eigenaar is nog niet verstuurd. We blijven het proberen, en daarna beginnen de {{days}} dagen.',
      counting:
        'Het paleis wordt op {{date}} overgedragen, tenzij de eigenaar voor die tijd inlogt.',
    },
    noMail:
      'Deze server verstuurt geen e-mail. Niemand is ingelicht, en het paleis kan pas worden overgedragen als de beheerder e-mail instelt.',
    verifierTitle: 'Uw vertrouwenspersoon',
    verifierText: 'Iemand die ons laat weten dat u bent overleden. Dat mag ook een erfgenaam zijn.',
    verifier: 'E-mailadres van de vertrouwenspersoon',
    heirsTitle: 'Uw erfgenamen',
    heirsText:
      'De eerste wordt eigenaar. De anderen mogen in alle kamers komen, ook in de privékamers, en herinneringen ophangen.',
    firstHeir: 'E-mailadres van de eerste erfgenaam',
    heir: 'E-mailadres van erfgenaam {{place}}',
    addHeir: 'Erfgenaam toevoegen',
    mostHeirs: 'In een plan passen {{most}} erfgenamen.',
    told: 'Iedereen die u kiest, krijgt daarover één e-mail. Er gaat daardoor nog geen kamer voor hen open.',
    save: 'Plan opslaan',
    saved: 'Opgeslagen. Uw plan is actief.',
    savedDraft:
      'Opgeslagen, maar nog niet actief. Er zijn een vertrouwenspersoon en een erfgenaam nodig.',
    cancel: 'Plan intrekken',
    cancelQuestion: 'Uw plan intrekken?',
    cancelConsequence:
      'Het paleis gaat dan naar niemand over. U kunt het plan altijd weer laten gelden.',
    cancelYes: 'Ja, intrekken',
    keep: 'Plan houden',
  },
  verifier: {
    listTitle: 'U bent vertrouwenspersoon van',
    title: 'Uw taak',
    intro:
      '{{name}} heeft u gekozen om het overlijden te bevestigen, zodat ‘{{palace}}’ naar de erfgenamen kan gaan.',
    meaning: {
      draft: '{{name}} heeft nog geen erfgenaam gekozen. U hoeft niets te doen.',
      active: 'U hoeft niets te doen tot het zover is.',
      transferred: 'Dank u voor uw hulp. U hoeft verder niets te doen.',
      cancelled: '{{name}} heeft het plan ingetrokken. U hoeft niets te doen.',
    },
    whenTitle: 'Als het zover is',
    whenText:
      'Na uw bevestiging mailen we {{name}} en wachten we {{days}} dagen, voor het geval het een vergissing is. Daarna wordt het paleis overgedragen.',
    declaration: 'Ik verklaar dat {{name}} is overleden, en dat ik dit zeker weet.',
    declareFirst: 'Vink eerst de verklaring aan.',
    confirm: 'Overlijden bevestigen',
    afterwards:
      'We leven met u mee. U hoeft verder niets te doen, en u hoort van ons. Vraag de familie om niet in te loggen als {{name}}, want dat stopt de overdracht.',
    notNamedTitle: 'U staat niet in dit plan',
    notNamed:
      'U bent ingelogd als {{email}}. Kwam de e-mail op een ander adres? Log dan uit bij Instellingen en open de link opnieuw. Het plan kan ook zijn gewijzigd.',
  },
  stillHere: {
    title: 'Bent u er nog?',
    text: 'Uw vertrouwenspersoon heeft ons gemeld dat u bent overleden. Is dat een vergissing? Laat het ons weten, dan blijft ‘{{palace}}’ van u.',
    yes: 'Ik ben er nog',
    relative: 'Bent u een naaste die dit apparaat gebruikt? Dan kan de overdracht doorgaan.',
    someoneElse: 'Ik ben iemand anders',
    thanks: 'Fijn dat u er bent',
    stopped:
      'De overdracht is gestopt, en ‘{{palace}}’ blijft van u. We laten het uw vertrouwenspersoon weten. U kunt uw plan veranderen bij Instellingen.',
    goOn: 'Verder',
  },
};
