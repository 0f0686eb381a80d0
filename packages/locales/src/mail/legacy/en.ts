import type { LegacyMailText } from './letters';

export const en: LegacyMailText = {
  view: 'See what is asked of you',
  open: 'Open the palace',
  object: 'I am still here',
  letters({ name, owner, palace, verifier, firstHeir, date, days }) {
    const howToStop = [
      `If you are reading this, please press the button and sign in before ${date}. That stops the handover, and the palace stays yours.`,
      'If you are a relative reading this mailbox, please do not sign in with this address, since that stops the handover too.',
    ];
    return {
      verifier: [
        `${name} has named you as their verifier`,
        `${owner} keeps photos and stories in “${palace}”, in Family Memory Palace, and trusts you to tell us one day that they have passed away. The palace then goes to the people they have chosen.`,
        'You need do nothing now, and this gives you no access to the palace. Please keep this mail. When the time comes, sign in with this e-mail address.',
      ],
      heir: [
        `${name} has named you as an heir to “${palace}”`,
        `${owner} keeps photos and stories in “${palace}”, in Family Memory Palace, and would like you to have a part in it after their lifetime.`,
        'You need do nothing now, and this gives you no access yet. We will write to this address when the time comes.',
      ],
      warning: [
        `Are you still there? About “${palace}”`,
        `${verifier} has told us that you have passed away. We are sorry if this is a mistake. Unless we hear from you within ${days} days, “${palace}” passes to ${firstHeir}.`,
        ...howToStop,
      ],
      reminder: [
        `A reminder: “${palace}” will pass on ${date}`,
        `${verifier} has told us that you have passed away, and we have not heard from you since. “${palace}” will pass to ${firstHeir}.`,
        ...howToStop,
      ],
      stopped: [
        `The handover of “${palace}” has stopped`,
        `The account of ${owner} has been used to stop the handover, so “${palace}” stays with them.`,
        `If that was someone else, and the plan still names you, you can confirm again. The ${days} days then start anew.`,
      ],
      inherited: [
        `“${palace}” is now yours`,
        `We are sorry for your loss. ${owner} wanted you to look after “${palace}”, with all its photos and stories, in Family Memory Palace.`,
        'Sign in with this e-mail address whenever you are ready. There is no hurry: it will wait for you.',
      ],
      shared: [
        `Every room of “${palace}” is open to you`,
        `We are sorry for your loss. ${owner} wanted you to walk through every room of “${palace}”, in Family Memory Palace, and add memories of your own. ${firstHeir} now looks after it.`,
        'Sign in with this e-mail address whenever you are ready.',
      ],
      completed: [
        `“${palace}” has been handed on`,
        `“${palace}” has passed to the people whom ${owner} chose. Thank you for your help. Nothing more is asked of you.`,
      ],
      passed: [
        `“${palace}” has been handed on`,
        `As your legacy plan asked, “${palace}” now belongs to ${firstHeir}. Nothing in it has been lost.`,
        'If this is a mistake, please write to them. They can invite you to its rooms, and export all that it holds.',
      ],
    };
  },
};
