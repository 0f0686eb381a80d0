import type { legacy as english } from './en';

export const legacy: typeof english = {
  legacy: {
    title: 'Nachlassplan',
    intro:
      'Bestimmen Sie, wer sich um „{{palace}}“ kümmert, wenn Sie einmal nicht mehr da sind. Sie können das jederzeit ändern.',
    choosePalace: 'Jeder Ihrer Paläste hat einen eigenen Plan.',
    noPalace: 'Sobald Sie einen eigenen Palast haben, bestimmen Sie hier, wer ihn einmal bekommt.',
    status: {
      none: 'Noch kein Plan',
      draft: 'Der Plan ist noch nicht vollständig',
      active: 'Der Plan ist aktiv',
      confirmed: 'Die Übergabe hat begonnen',
      transferred: 'Der Palast wurde übergeben',
      cancelled: 'Der Plan ist aufgehoben',
    },
    meaning: {
      none: 'Nennen Sie eine Vertrauensperson und mindestens einen Erben.',
      draft: 'Er wird aktiv, sobald er eine Vertrauensperson und mindestens einen Erben nennt.',
      active:
        'Wenn {{verifier}} Ihren Tod bestätigt, schreiben wir Ihnen und warten {{days}} Tage. Wenn Sie sich anmelden, ändert sich nichts. Sonst geht der Palast an {{heir}}.',
      cancelled: 'Der Palast geht an niemanden über. Speichern Sie den Plan, damit er wieder gilt.',
    },
    progress: {
      printed:
        'Dieser Server verschickt keine E-Mails. Der Eigentümer wurde daher nicht benachrichtigt, und die {{days}} Tage laufen nicht. Bitten Sie den Betreiber, E-Mail einzurichten.',
      unsent:
        'Die E-Mail an den Eigentümer ist noch nicht verschickt. Wir versuchen es weiter, und danach beginnen die {{days}} Tage.',
      counting:
        'Der Palast wird am {{date}} übergeben, sofern sich sein Eigentümer nicht vorher anmeldet.',
    },
    noMail:
      'Dieser Server verschickt keine E-Mails. Niemand wurde benachrichtigt, und der Palast kann erst übergeben werden, wenn der Betreiber E-Mail einrichtet.',
    verifierTitle: 'Ihre Vertrauensperson',
    verifierText:
      'Jemand, der uns mitteilt, dass Sie verstorben sind. Das darf auch ein Erbe sein.',
    verifier: 'E-Mail-Adresse der Vertrauensperson',
    heirsTitle: 'Ihre Erben',
    heirsText:
      'Dem ersten gehört dann der Palast. Die anderen dürfen alle Räume betreten, auch die privaten, und Erinnerungen aufhängen.',
    firstHeir: 'E-Mail-Adresse des ersten Erben',
    heir: 'E-Mail-Adresse des {{place}}. Erben',
    addHeir: 'Erben hinzufügen',
    mostHeirs: 'Ein Plan kann {{most}} Erben nennen.',
    told: 'Alle, die Sie nennen, erhalten darüber eine E-Mail. Ein Raum öffnet sich ihnen dadurch noch nicht.',
    save: 'Plan speichern',
    saved: 'Gespeichert. Ihr Plan ist aktiv.',
    savedDraft:
      'Gespeichert, aber noch nicht aktiv. Es braucht eine Vertrauensperson und einen Erben.',
    cancel: 'Plan aufheben',
    cancelQuestion: 'Ihren Plan aufheben?',
    cancelConsequence:
      'Der Palast geht dann an niemanden über. Sie können den Plan jederzeit wieder aufnehmen.',
    cancelYes: 'Ja, aufheben',
    keep: 'Plan behalten',
  },
  verifier: {
    listTitle: 'Sie sind Vertrauensperson von',
    title: 'Ihre Aufgabe',
    intro:
      '{{name}} bittet Sie, eines Tages den Todesfall zu bestätigen, damit „{{palace}}“ an die Erben gehen kann.',
    meaning: {
      draft: '{{name}} hat noch keinen Erben genannt. Sie müssen nichts tun.',
      active: 'Bis es so weit ist, müssen Sie nichts tun.',
      transferred: 'Danke für Ihre Hilfe. Sie müssen nichts weiter tun.',
      cancelled: '{{name}} hat den Plan aufgehoben. Sie müssen nichts tun.',
    },
    whenTitle: 'Wenn es so weit ist',
    whenText:
      'Nach Ihrer Bestätigung schreiben wir an {{name}} und warten {{days}} Tage, falls es ein Irrtum ist. Dann wird der Palast übergeben.',
    declaration: 'Ich erkläre, dass {{name}} verstorben ist und dass ich das sicher weiß.',
    declareFirst: 'Bitte kreuzen Sie zuerst die Erklärung an.',
    confirm: 'Todesfall bestätigen',
    afterwards:
      'Unser herzliches Beileid. Sie müssen nichts weiter tun, wir schreiben Ihnen. Bitten Sie die Familie, sich nicht als {{name}} anzumelden, denn das stoppt die Übergabe.',
    notNamedTitle: 'Dieser Plan nennt Sie nicht',
    notNamed:
      'Sie sind als {{email}} angemeldet. Kam die E-Mail an eine andere Adresse, melden Sie sich in den Einstellungen ab und öffnen Sie den Link erneut. Der Plan kann auch geändert worden sein.',
  },
  stillHere: {
    title: 'Sind Sie noch da?',
    text: 'Ihre Vertrauensperson hat uns mitgeteilt, dass Sie verstorben sind. Wenn das ein Irrtum ist, sagen Sie es uns, und „{{palace}}“ gehört weiter Ihnen.',
    yes: 'Ich bin noch da',
    relative:
      'Gehören Sie zur Familie und benutzen nur dieses Gerät? Dann kann die Übergabe weitergehen.',
    someoneElse: 'Ich bin jemand anderes',
    thanks: 'Schön, dass Sie da sind',
    stopped:
      'Die Übergabe ist gestoppt, und „{{palace}}“ gehört weiter Ihnen. Wir benachrichtigen Ihre Vertrauensperson. Ihren Plan können Sie in den Einstellungen ändern.',
    goOn: 'Weiter',
  },
};
