export const links = {
  links: {
    otherTitle: 'This link leads to the server below',
    onlyIfKnown:
      'Use it only if this is your family’s server. It will receive your e-mail address and everything that you add.',
    signOutFirst:
      'You are signed in at a different server. To follow this link, sign out in Settings and open it again.',
    useServer: 'Use this server',
    ignore: 'Ignore the link',
    ownServer: 'My family has its own server',
    openInApp: 'Open in the app',
    certificateText:
      'A server at home needs this device to be on the same Wi-Fi and to trust its certificate. Ask the person who set it up to help you install it.',
    certificate: 'Get the certificate',
  },
};
