import type { Locale } from '@palace/domain';

export interface SignInText {
  subject: string;
  openLink: string;
  button: string;
  orTypeCode: string;
  validFor: (minutes: number) => string;
  notInvited: string;
  notYou: string;
}

export const SIGN_IN_TEXT: Record<Locale, SignInText> = {
  en: {
    subject: 'Sign in to Family Memory Palace',
    openLink: 'Welcome. Open this link to sign in:',
    button: 'Sign in',
    orTypeCode: 'On another device? Type this code there:',
    validFor: minutes =>
      `The link and the code each work once, for ${minutes} minutes. Do not share them with anyone.`,
    notInvited:
      'Signing in here is by invitation only, and this address has no valid invitation. Ask your relative to invite this address by e-mail, and then sign in again.',
    notYou: 'If you did not ask for this mail, you can ignore it.',
  },
  nl: {
    subject: 'Inloggen bij Family Memory Palace',
    openLink: 'Welkom. Open deze link om in te loggen:',
    button: 'Inloggen',
    orTypeCode: 'Gebruikt u een ander apparaat? Typ daar deze code:',
    validFor: minutes =>
      `De link en de code werken elk één keer en zijn ${minutes} minuten geldig. Deel ze met niemand.`,
    notInvited:
      'U kunt hier alleen op uitnodiging inloggen, en voor dit adres is er geen geldige uitnodiging. Vraag uw familielid om dit adres per e-mail uit te nodigen en log daarna opnieuw in.',
    notYou: 'Hebt u niet om deze e-mail gevraagd? Dan hoeft u niets te doen.',
  },
  de: {
    subject: 'Bei Family Memory Palace anmelden',
    openLink: 'Willkommen. Öffnen Sie diesen Link, um sich anzumelden:',
    button: 'Anmelden',
    orTypeCode: 'Sie nutzen ein anderes Gerät? Geben Sie dort diesen Code ein:',
    validFor: minutes =>
      `Link und Code gelten ${minutes} Minuten lang und jeweils nur einmal. Geben Sie sie an niemanden weiter.`,
    notInvited:
      'Die Anmeldung ist hier nur mit Einladung möglich, und für diese Adresse liegt keine gültige vor. Bitten Sie Ihre Familie, diese Adresse per E-Mail einzuladen, und melden Sie sich dann erneut an.',
    notYou: 'Wenn Sie diese E-Mail nicht angefordert haben, müssen Sie nichts tun.',
  },
  fr: {
    subject: 'Connexion à Family Memory Palace',
    openLink: 'Bienvenue. Ouvrez ce lien pour vous connecter\u00a0:',
    button: 'Se connecter',
    orTypeCode: 'Vous utilisez un autre appareil\u00a0? Saisissez-y ce code\u00a0:',
    validFor: minutes =>
      `Le lien et le code ne servent qu’une fois chacun et sont valables ${minutes} minutes. Ne les communiquez à personne.`,
    notInvited:
      'Ici, la connexion se fait uniquement sur invitation, et cette adresse n’a pas d’invitation valable. Demandez à votre proche d’inviter cette adresse par e-mail, puis reconnectez-vous.',
    notYou: 'Si vous n’avez pas demandé cet e-mail, vous pouvez l’ignorer.',
  },
  es: {
    subject: 'Iniciar sesión en Family Memory Palace',
    openLink: 'Le damos la bienvenida. Abra este enlace para iniciar sesión:',
    button: 'Iniciar sesión',
    orTypeCode: '¿Usa otro dispositivo? Escriba allí este código:',
    validFor: minutes =>
      `El enlace y el código sirven una sola vez cada uno, durante ${minutes} minutos. No los comparta con nadie.`,
    notInvited:
      'Aquí solo se puede iniciar sesión con invitación, y esta dirección no tiene ninguna válida. Pida a su familiar que invite a esta dirección por correo y vuelva a iniciar sesión.',
    notYou: 'Si no ha pedido este correo, puede ignorarlo.',
  },
};
