import type { Locale } from '@palace/domain';

interface ExportText {
  subject: string;
  ready: string;
  damaged: string;
  button: string;
  howTo: (days: number) => string;
  failedSubject: string;
  failed: string;
}

export const EXPORT_TEXT: Record<Locale, ExportText> = {
  en: {
    subject: 'Your export is ready',
    ready:
      'Your photos, videos, voices and stories from Family Memory Palace are ready to download, in one zip file.',
    damaged:
      'Some of it is damaged on the server and had to be left out. MISSING.txt in the zip file says what.',
    button: 'Open the export',
    howTo: days =>
      `The link works for ${days} days, and only after signing in with this e-mail address.`,
    failedSubject: 'Your export could not be made',
    failed:
      'Something went wrong while your export was being prepared. Nothing in your palace has changed. Please ask for it again.',
  },
  nl: {
    subject: 'Uw export staat klaar',
    ready:
      'Uw foto’s, video’s, opnames en verhalen uit Family Memory Palace staan klaar om te downloaden, in één zipbestand.',
    damaged:
      'Een deel is op de server beschadigd en ontbreekt daarom. In MISSING.txt in het zipbestand staat wat.',
    button: 'Export openen',
    howTo: days =>
      `De link werkt ${days} dagen, en alleen nadat u met dit e-mailadres bent ingelogd.`,
    failedSubject: 'Uw export is niet gelukt',
    failed:
      'Bij het klaarzetten van uw export ging iets mis. In uw paleis is niets veranderd. Vraag de export opnieuw aan.',
  },
  de: {
    subject: 'Ihr Export ist fertig',
    ready:
      'Ihre Fotos, Videos, Tonaufnahmen und Geschichten aus Family Memory Palace stehen in einer ZIP-Datei zum Herunterladen bereit.',
    damaged:
      'Ein Teil ist auf dem Server beschädigt und fehlt deshalb. Was fehlt, steht in MISSING.txt in der ZIP-Datei.',
    button: 'Export öffnen',
    howTo: days =>
      `Der Link gilt ${days} Tage, und nur nach der Anmeldung mit dieser E-Mail-Adresse.`,
    failedSubject: 'Ihr Export hat nicht geklappt',
    failed:
      'Beim Vorbereiten Ihres Exports ist etwas schiefgegangen. In Ihrem Palast hat sich nichts geändert. Bitte fordern Sie ihn noch einmal an.',
  },
  fr: {
    subject: 'Votre export est prêt',
    ready:
      'Vos photos, vidéos, enregistrements et histoires de Family Memory Palace sont prêts à être téléchargés, dans un seul fichier zip.',
    damaged:
      'Une partie est endommagée sur le serveur et n’a pas pu être incluse. La liste se trouve dans MISSING.txt, dans le fichier zip.',
    button: 'Ouvrir l’export',
    howTo: days =>
      `Le lien est valable ${days} jours, et seulement après connexion avec cette adresse e-mail.`,
    failedSubject: 'Votre export n’a pas abouti',
    failed:
      'Un problème est survenu pendant la préparation de votre export. Rien n’a changé dans votre palais. Veuillez le redemander.',
  },
  es: {
    subject: 'Su exportación está lista',
    ready:
      'Sus fotos, vídeos, grabaciones e historias de Family Memory Palace ya se pueden descargar, en un solo archivo zip.',
    damaged:
      'Una parte está dañada en el servidor y no se ha podido incluir. La lista está en MISSING.txt, dentro del archivo zip.',
    button: 'Abrir la exportación',
    howTo: days =>
      `El enlace vale ${days} días, y solo si inicia sesión con esta dirección de correo.`,
    failedSubject: 'No se ha podido preparar su exportación',
    failed:
      'Algo ha fallado al preparar su exportación. En su palacio no ha cambiado nada. Vuelva a pedirla.',
  },
};
