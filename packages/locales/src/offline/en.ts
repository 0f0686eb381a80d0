export const offline = {
  offline: {
    note: 'Offline',
    smallerCopy: 'Offline: this is a smaller copy',
    noPicture: 'This photo is not on this device. It will show when you are connected again.',
    noPreview: 'This device cannot show this file. It will appear once it has been uploaded.',
    video: 'You are offline. The video can be played when you are connected again.',
    voice: 'You are offline. The voice note can be played when you are connected again.',
    search: 'You are offline. Searching will work when you are connected again.',
  },
};
