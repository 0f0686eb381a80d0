export const deviceProblems = {
  device_full:
    'This device could not keep it, probably because its storage is full. Make some room and try again. Nothing has been lost.',
  file_lost: 'This device no longer has the file. Edit the memory and choose it again.',
};

export const queue = {
  queue: {
    title: 'Waiting to upload',
    held: 'Needs your attention',
    notSent: 'Not uploaded',
    sending: 'Uploading: {{percent}}',
    change: 'Changes waiting to upload',
    deletion: 'Waiting to be deleted',
    count_one: '{{count, number}} waiting to upload',
    count_other: '{{count, number}} waiting to upload',
    heldCount_one: '{{count, number}} needs your attention',
    heldCount_other: '{{count, number}} need your attention',
    safe: 'These are kept on this device, and go up by themselves while the app is open.',
    stalled: 'The palace can’t be reached just now. Nothing is lost: it goes on by itself.',
    tryNow: 'Try now',
    retryAll: 'Try them all again',
    emptyTitle: 'Nothing is waiting',
    emptyText: 'All that you have saved is in the palace.',
    move: 'Move to another room',
    saveFile: 'Save the file to this device',
    saveVoice: 'Save the voice note to this device',
    discard: 'Discard',
    discardQuestion: 'Discard “{{title}}”?',
    discardNew:
      'It has not reached the palace yet, so it can’t be restored. Its story and voice note go with it.',
    discardChange: 'Your changes will be lost. The memory stays as it is in the palace.',
    discardConfirm: 'Discard it',
    compare: 'Compare and choose',
    mine: 'Your version',
    theirs: 'The other version',
    signOutQuestion: 'Not everything has been uploaded',
    signOutText:
      'What is waiting can stay on this device, and goes up when you sign in here again. If you discard it, it is lost.',
    signOutKeep: 'Keep it and sign out',
    signOutDiscard: 'Discard it and sign out',
    saveAndNext: 'Save and next',
  },
};
