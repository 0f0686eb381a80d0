import type { Locale } from '@palace/domain';

interface InvitationText {
  subject: (inviter: string, palace: string) => string;
  invites: (inviter: string, room: string, palace: string) => string;
  viewer: string;
  contributor: string;
  button: string;
  howTo: (days: number) => string;
  unknown: string;
}

export const INVITATION_TEXT: Record<Locale, InvitationText> = {
  en: {
    subject: (inviter, palace) => `${inviter} invites you to “${palace}”`,
    invites: (inviter, room, palace) =>
      `${inviter} invites you to the room “${room}” in “${palace}”, a private place for photos and stories in Family Memory Palace.`,
    viewer: 'You can walk through the room and look at its memories.',
    contributor: 'You can walk through the room, look at its memories and add your own.',
    button: 'Open the invitation',
    howTo: days =>
      `Sign in with this e-mail address within ${days} days. If you are invited to more rooms, you will see those too.`,
    unknown: 'If you do not know the sender, you can ignore this mail.',
  },
  nl: {
    subject: (inviter, palace) => `${inviter} nodigt u uit voor ‘${palace}’`,
    invites: (inviter, room, palace) =>
      `${inviter} nodigt u uit voor de kamer ‘${room}’ van ‘${palace}’, een privéplek voor foto’s en verhalen in Family Memory Palace.`,
    viewer: 'U kunt door de kamer lopen en de herinneringen bekijken.',
    contributor:
      'U kunt door de kamer lopen, de herinneringen bekijken en uw eigen herinneringen ophangen.',
    button: 'Uitnodiging openen',
    howTo: days =>
      `Log binnen ${days} dagen in met dit e-mailadres. Bent u voor meer kamers uitgenodigd, dan ziet u die ook.`,
    unknown: 'Kent u de afzender niet? Dan hoeft u niets te doen.',
  },
  de: {
    subject: (inviter, palace) => `${inviter} lädt Sie in den Palast „${palace}“ ein`,
    invites: (inviter, room, palace) =>
      `${inviter} lädt Sie in den Raum „${room}“ in „${palace}“ ein, einen privaten Ort für Fotos und Geschichten in Family Memory Palace.`,
    viewer: 'Sie können durch den Raum gehen und die Erinnerungen ansehen.',
    contributor: 'Sie können durch den Raum gehen, die Erinnerungen ansehen und eigene aufhängen.',
    button: 'Einladung öffnen',
    howTo: days =>
      `Melden Sie sich innerhalb von ${days} Tagen mit dieser E-Mail-Adresse an. Sind Sie in weitere Räume eingeladen, sehen Sie auch diese.`,
    unknown: 'Wenn Sie den Absender nicht kennen, müssen Sie nichts tun.',
  },
  fr: {
    subject: (inviter, palace) => `${inviter} vous invite dans «\u00a0${palace}\u00a0»`,
    invites: (inviter, room, palace) =>
      `${inviter} vous invite dans la salle «\u00a0${room}\u00a0» de «\u00a0${palace}\u00a0», un lieu privé pour les photos et les histoires, sur Family Memory Palace.`,
    viewer: 'Vous pouvez parcourir la salle et regarder ses souvenirs.',
    contributor: 'Vous pouvez parcourir la salle, regarder ses souvenirs et accrocher les vôtres.',
    button: 'Ouvrir l’invitation',
    howTo: days =>
      `Connectez-vous avec cette adresse e-mail dans les ${days} jours. Si vous avez d’autres invitations, vous les verrez aussi.`,
    unknown: 'Si vous ne connaissez pas cette personne, vous pouvez ignorer cet e-mail.',
  },
  es: {
    subject: (inviter, palace) => `${inviter} le invita a «${palace}»`,
    invites: (inviter, room, palace) =>
      `${inviter} le invita a la sala «${room}» de «${palace}», un lugar privado para fotos e historias en Family Memory Palace.`,
    viewer: 'Puede recorrer la sala y ver sus recuerdos.',
    contributor: 'Puede recorrer la sala, ver sus recuerdos y colgar los suyos.',
    button: 'Abrir la invitación',
    howTo: days =>
      `Inicie sesión con esta dirección de correo en un plazo de ${days} días. Si tiene invitaciones a más salas, también las verá.`,
    unknown: 'Si no conoce a esta persona, puede ignorar este correo.',
  },
};
