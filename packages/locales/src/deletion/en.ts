export const deletion = {
  deletion: {
    title: 'Delete account',
    warning:
      'This is for good. Nobody can bring any of it back, and nothing waits in Recently deleted.',
    whatGoes: 'What will be deleted',
    palace: 'Your palace “{{name}}”',
    everyRoom: 'Every room, and all that anyone has hung there.',
    memories_one: '{{count, number}} memory',
    memories_other: '{{count, number}} memories',
    people_one: '{{count, number}} person in the family tree',
    people_other: '{{count, number}} people in the family tree',
    interviews_one: '{{count, number}} interview',
    interviews_other: '{{count, number}} interviews',
    visitors_one: '{{count, number}} visitor loses access',
    visitors_other: '{{count, number}} visitors lose access',
    contributed_one: '{{count, number}} memory that you added to someone else’s palace',
    contributed_other: '{{count, number}} memories that you added to other people’s palaces',
    waiting: 'What is still waiting to upload on this device',
    waitingHint: 'It will not be in an export, and will not be left to the family.',
    accountHint:
      'Your name, address, passkeys, exports and legacy plan. You are signed out on every device.',
    unlessLeft: 'Unless you switch on the choice below.',
    leave: 'Leave them to the family',
    leaveHint: 'What you added to other people’s palaces stays there, without your name.',
    handedOn: 'A palace that you have handed on keeps all that is in it.',
    keepCopy: 'Keep a copy first',
    keepCopyHint:
      'These may be the only copies. Download your export before you go on, since its link is deleted too.',
    confirm: 'Are you sure?',
    typeName: 'Type the palace’s name: {{text}}',
    typeAddress: 'Type your e-mail address: {{text}}',
    submit: 'Delete everything for good',
    changed:
      'Nothing has been deleted, because your palaces have changed meanwhile. Please read this page again.',
    doneTitle: 'Your account has been deleted',
    doneText:
      'You are signed out everywhere, and your files are being erased now. You are welcome to begin again at any time.',
  },
};
