import type { links as english } from './en';

export const links: typeof english = {
  links: {
    otherTitle: 'Deze link leidt naar de server hieronder',
    onlyIfKnown:
      'Gebruik hem alleen als dit de server van uw familie is. Hij ontvangt uw e-mailadres en alles wat u toevoegt.',
    signOutFirst:
      'U bent ingelogd op een andere server. Wilt u deze link volgen, log dan uit bij Instellingen en open hem opnieuw.',
    useServer: 'Deze server gebruiken',
    ignore: 'Link negeren',
    ownServer: 'Mijn familie heeft een eigen server',
    openInApp: 'Openen in de app',
    certificateText:
      'Voor een server thuis moet dit apparaat op dezelfde wifi zitten en het certificaat van de server vertrouwen. Vraag wie de server heeft opgezet om te helpen met installeren.',
    certificate: 'Certificaat ophalen',
  },
};
