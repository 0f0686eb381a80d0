export const legacy = {
  legacy: {
    title: 'Legacy plan',
    intro:
      'Choose who will look after “{{palace}}” after your lifetime. You can change your mind at any time.',
    choosePalace: 'Each of your palaces has a plan of its own.',
    noPalace: 'Once you have a palace of your own, you can choose here who will look after it.',
    status: {
      none: 'No plan yet',
      draft: 'The plan is not complete yet',
      active: 'The plan is active',
      confirmed: 'A handover has begun',
      transferred: 'The palace has been handed on',
      cancelled: 'The plan is cancelled',
    },
    meaning: {
      none: 'Name a verifier and at least one heir.',
      draft: 'It becomes active once it has a verifier and at least one heir.',
      active:
        'When {{verifier}} confirms your passing, we e-mail you and wait {{days}} days. If you sign in, nothing changes. Otherwise the palace passes to {{heir}}.',
      cancelled: 'The palace will pass to nobody. Save the plan to take it up again.',
    },
    progress: {
      printed:
        'This server only prints its e-mail, so the owner has not been told and the {{days}} days are not running. Ask whoever runs the server to set up e-mail.',
      unsent:
        'The e-mail to the owner has not gone out yet. We keep trying, and the {{days}} days start once it has.',
      counting:
        'The palace will be handed over on {{date}}, unless its owner signs in before then.',
    },
    noMail:
      'This server only prints its e-mail. Nobody has been told, and the palace can’t pass on until whoever runs the server sets up e-mail.',
    verifierTitle: 'Your verifier',
    verifierText:
      'Someone you trust to tell us when you have passed away. They may be an heir too.',
    verifier: 'Verifier’s e-mail address',
    heirsTitle: 'Your heirs',
    heirsText:
      'The first becomes the owner. The others can enter every room, also the private ones, and add memories.',
    firstHeir: 'First heir’s e-mail address',
    heir: 'E-mail address of heir {{place}}',
    addHeir: 'Add an heir',
    mostHeirs: 'A plan can name {{most}} heirs.',
    told: 'Everyone you name gets one e-mail to say so. Being named opens no room to them.',
    save: 'Save the plan',
    saved: 'Saved. Your plan is active.',
    savedDraft: 'Saved, but not active yet. It needs a verifier and an heir.',
    cancel: 'Cancel the plan',
    cancelQuestion: 'Cancel your legacy plan?',
    cancelConsequence:
      'The palace will then pass to nobody. You can take the plan up again at any time.',
    cancelYes: 'Yes, cancel it',
    keep: 'Keep the plan',
  },
  verifier: {
    listTitle: 'You are the verifier for',
    title: 'You are a verifier',
    intro:
      '{{name}} chose you to confirm their passing, so that “{{palace}}” can go to their heirs.',
    meaning: {
      draft: '{{name}} has not named an heir yet. You need do nothing.',
      active: 'You need do nothing until the time comes.',
      transferred: 'Thank you for your help. Nothing more is asked of you.',
      cancelled: '{{name}} has cancelled it. You need do nothing.',
    },
    whenTitle: 'When the time has come',
    whenText:
      'Once you confirm, we e-mail {{name}} and wait {{days}} days, in case of a mistake. Then the palace passes on.',
    declaration: 'I declare that {{name}} has passed away, and that I know this for certain.',
    declareFirst: 'Please tick the declaration first.',
    confirm: 'Confirm passing',
    afterwards:
      'We are sorry for your loss. You need do nothing more, and we will write to you. Please ask the family not to sign in as {{name}}, since that stops the handover.',
    notNamedTitle: 'This plan does not name you',
    notNamed:
      'You are signed in as {{email}}. If the e-mail came to another address, sign out in Settings and open its link again. The plan may also have been changed.',
  },
  stillHere: {
    title: 'Are you still there?',
    text: 'Your verifier has told us that you have passed away. If that is a mistake, tell us, and “{{palace}}” stays yours.',
    yes: 'I am still here',
    relative: 'Are you a relative, using their device? Then the handover can go on.',
    someoneElse: 'I am someone else',
    thanks: 'We are glad you are here',
    stopped:
      'The handover has stopped, and “{{palace}}” stays yours. We are telling your verifier. You can change your legacy plan in Settings.',
    goOn: 'Continue',
  },
};
