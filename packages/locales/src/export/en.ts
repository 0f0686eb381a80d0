export const exporting = {
  export: {
    title: 'Export everything',
    intro:
      'One zip file with your photos, videos and voices just as you sent them, and every story, person and interview. It opens without this app.',
    ask: 'Prepare my export',
    askAgain: 'Prepare it again',
    queued:
      'Your export is being prepared, and every file checked. You can leave this page: we will mail you when it is ready.',
    failed: 'The export could not be made. Nothing in your palace has changed.',
    gone: 'The link that you opened has expired, or is for another account. You are signed in as {{email}}.',
    ready: 'Your export is ready',
    holds_one: '{{count, number}} memory, about {{size}}',
    holds_other: '{{count, number}} memories, about {{size}}',
    damaged_one:
      '{{count, number}} item is damaged on the server and is left out. MISSING.txt in the zip file names it.',
    damaged_other:
      '{{count, number}} items are damaged on the server and are left out. MISSING.txt in the zip file names them.',
    download: 'Download the zip file',
    downloading: 'Downloading. Keep the app open.',
    started: 'Your browser is downloading the file. You will find it among your downloads.',
    noRoom: 'This device has too little free space. Open the link below on a computer instead.',
    elsewhere: 'On another device',
    onlyYou: 'This link works until {{date}}, and only after signing in as {{email}}.',
    message: 'My export from Family Memory Palace',
  },
};
