import type { sharing as english } from './en';

export const sharing: typeof english = {
  role: {
    viewer: 'Kijker',
    contributor: 'Bijdrager',
    they: {
      viewer: 'Mag kijken en luisteren.',
      contributor:
        'Mag ook herinneringen ophangen en die zelf wijzigen. Ze tellen mee voor uw opslagruimte.',
    },
    you: {
      viewer: 'U mag kijken en luisteren.',
      contributor: 'U mag kijken, luisteren en uw eigen herinneringen ophangen.',
    },
  },
  access: {
    title: 'Bezoekers',
    of: 'Bezoekers van {{room}}',
    private: 'Alleen u',
    intro:
      'Wie u uitnodigt voor ‘{{room}}’ ziet alles wat daar hangt, met de verhalen en namen. Uw andere kamers blijven dicht.',
    list: 'Wie binnen mag komen',
    nobody: 'Er is nog niemand uitgenodigd.',
    inviteSomeone: 'Iemand uitnodigen',
    mayDo: 'Wat mag deze persoon?',
    email: 'E-mailadres van de bezoeker',
    send: 'Uitnodiging versturen',
    showQr: 'QR-code tonen',
    qr: 'QR-code',
    state: {
      accepted: 'Uitnodiging aangenomen',
      pending: 'Uitgenodigd, tot {{date}}',
      expired: 'Uitnodiging verlopen',
    },
    delivery: {
      mail: 'De uitnodiging is onderweg naar {{email}}.',
      terminal:
        'Deze server verstuurt geen e-mail: de uitnodiging staat alleen in de terminal. Geef de link zelf aan {{email}}.',
      none: 'Er is geen nieuwe e-mail verstuurd, want {{email}} kreeg er net al een paar. De uitnodiging verschijnt na het inloggen, of u geeft zelf de link.',
    },
    reach: {
      computer:
        'Deze link opent alleen op de computer waarop het paleis draait, dus niemand elders kan hem gebruiken. Vraag wie het heeft ingesteld om het open te stellen voor uw thuisnetwerk of het internet.',
      home: 'Deze link opent alleen op uw thuisnetwerk.',
    },
    scan: 'Laat de bezoeker deze code scannen met de camera van een telefoon. De code werkt één keer, voor wie de uitnodiging het eerst aanneemt.',
    onlyFor: 'Deze link werkt alleen voor {{email}}.',
    share: 'Link delen',
    copy: 'Link kopiëren',
    copied: 'De link is gekopieerd',
    notShared: 'Dat lukte hier niet. Selecteer de link hierboven en kopieer hem.',
    message: 'Ik nodig je uit voor ‘{{room}}’ in ons herinneringspaleis.',
    renew: 'Uitnodiging vernieuwen',
    revoke: 'Deze bezoeker weghalen',
    withdraw: 'Uitnodiging intrekken',
    revokeQuestion: '{{name}} weghalen?',
    revokeConsequence:
      'De kamer gaat meteen dicht voor deze bezoeker. Wat al is opgehangen, blijft hangen.',
    withdrawQuestion: 'De uitnodiging intrekken?',
    withdrawConsequence: 'De link werkt dan meteen niet meer.',
    revoked: '{{name}} kan niet meer binnenkomen.',
    withdrawn: 'De uitnodiging is ingetrokken.',
    cancel: 'Annuleren',
  },
  audience: {
    more: '{{names}} en nog {{number}}',
    short: 'Gedeeld met {{names}}',
    owner: 'Wat in ‘{{room}}’ hangt, is te zien voor: {{names}}.',
    visitor:
      'Wat in ‘{{room}}’ hangt, is te zien voor {{owner}} en voor iedereen die daar is uitgenodigd.',
  },
  invitation: {
    title: 'U bent uitgenodigd',
    signIn: 'Log in om uw uitnodiging te zien. U hebt geen eigen paleis nodig.',
    from: '{{name}} nodigt u uit voor een wandeling langs herinneringen.',
    palace: 'Paleis',
    nameHint: 'Zodat {{name}} weet wie u bent.',
    accept: 'Aannemen',
    decline: 'Afslaan',
    acceptAll: 'Alle uitnodigingen aannemen',
    others: 'U bent ook uitgenodigd voor: {{rooms}}.',
    askAgain: 'Vraag om een nieuwe uitnodiging',
    expired:
      '{{name}} nodigde u uit voor ‘{{room}}’ in ‘{{palace}}’, maar dat is meer dan {{days}} dagen geleden.',
    unusable: 'Deze uitnodiging is niet te gebruiken',
    cutShort:
      'Misschien is de link niet compleet. Open hem opnieuw vanuit het bericht, of vraag om een nieuwe uitnodiging.',
    otherAddress: 'Deze uitnodiging is voor een ander adres',
    signedInAs:
      'U bent ingelogd als {{email}}. Log in met het adres waarnaar de uitnodiging is verstuurd.',
    switch: 'Inloggen met een ander adres',
    waiting: 'Uitnodigingen',
    rowFrom: 'Uitnodiging van {{name}}',
  },
  visiting: {
    sharedBy: 'Met u gedeeld door {{name}}',
    leave: 'Verlaten',
    leaveRoom: 'Kamer {{room}} verlaten',
    leaveQuestion: '‘{{room}}’ verlaten?',
    leaveConsequence:
      'Om terug te komen hebt u een nieuwe uitnodiging nodig. Wat u hebt opgehangen, blijft in de kamer.',
    leaveConfirm: 'De kamer verlaten',
    stay: 'Blijven',
    left: 'U hebt ‘{{room}}’ verlaten.',
    createOwn: 'Een eigen paleis maken',
    noNeed:
      'Komt u alleen op bezoek? Dan hebt u geen paleis nodig. Uitnodigingen voor {{email}} verschijnen hier vanzelf.',
    onlyLooking: 'U bent hier kijker: u mag rondkijken, maar niets ophangen.',
    roomFull:
      'Deze kamer is vol. Kies een andere, of vraag de eigenaar van het paleis om een nieuwe kamer.',
  },
};
