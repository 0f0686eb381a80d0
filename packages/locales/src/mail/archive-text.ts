import type { Locale } from '@palace/domain';

/** The words inside an export's zip. */
export interface ArchiveText {
  folders: Record<'deleted' | 'portraits' | 'interviews' | 'elsewhere', string>;
  untitled: string;
  guide: string[];
  missing: string;
}

const ARCHIVE_TEXT: Record<Locale, ArchiveText> = {
  en: {
    folders: {
      deleted: 'Recently deleted',
      portraits: 'Portraits',
      interviews: 'Interviews',
      elsewhere: 'Added to other palaces',
    },
    untitled: 'Untitled',
    guide: [
      'This is an export from Family Memory Palace. You do not need the app to open it.',
      'The folders hold the photos, videos and voices exactly as they were sent, by palace, wing and room.',
      'The stories, dates, people and interviews are in palace.json, which any text editor opens (JSON, UTF-8). It also gives each file’s SHA-256 checksum.',
    ],
    missing:
      'These are damaged on the server, and are not in this export. Whoever runs the server may have them in a backup.',
  },
  nl: {
    folders: {
      deleted: 'Onlangs verwijderd',
      portraits: 'Portretten',
      interviews: 'Interviews',
      elsewhere: 'In andere paleizen',
    },
    untitled: 'Zonder titel',
    guide: [
      'Dit is een export uit Family Memory Palace. U hebt de app niet nodig om hem te openen.',
      'In de mappen staan de foto’s, video’s en opnames precies zoals ze zijn geüpload, per paleis, vleugel en kamer.',
      'De verhalen, datums, personen en interviews staan in palace.json, dat met elke teksteditor te openen is (JSON, UTF-8). Daarin staat ook de SHA-256-controlesom van elk bestand.',
    ],
    missing:
      'Deze onderdelen zijn op de server beschadigd en ontbreken in deze export. De beheerder van de server heeft ze misschien nog in een reservekopie.',
  },
  de: {
    folders: {
      deleted: 'Zuletzt gelöscht',
      portraits: 'Porträts',
      interviews: 'Interviews',
      elsewhere: 'In anderen Palästen',
    },
    untitled: 'Ohne Titel',
    guide: [
      'Dies ist ein Export aus Family Memory Palace. Zum Öffnen brauchen Sie die App nicht.',
      'Die Ordner enthalten die Fotos, Videos und Tonaufnahmen genau so, wie sie hochgeladen wurden, nach Palast, Flügel und Raum.',
      'Die Geschichten, Datumsangaben, Personen und Interviews stehen in der Datei palace.json, die sich mit jedem Texteditor öffnen lässt (JSON, UTF-8). Dort steht auch die SHA-256-Prüfsumme jeder Datei.',
    ],
    missing:
      'Diese Einträge sind auf dem Server beschädigt und fehlen in diesem Export. Der Betreiber des Servers hat sie vielleicht noch in einer Sicherung.',
  },
  fr: {
    folders: {
      deleted: 'Supprimés récemment',
      portraits: 'Portraits',
      interviews: 'Entretiens',
      elsewhere: 'Dans d’autres palais',
    },
    untitled: 'Sans titre',
    guide: [
      'Ceci est un export de Family Memory Palace. L’application n’est pas nécessaire pour l’ouvrir.',
      'Les dossiers contiennent les photos, les vidéos et les enregistrements tels qu’ils ont été envoyés, par palais, aile et salle.',
      'Les histoires, les dates, les personnes et les entretiens sont dans palace.json, qui s’ouvre avec tout éditeur de texte (JSON, UTF-8). On y trouve aussi la somme de contrôle SHA-256 de chaque fichier.',
    ],
    missing:
      'Ces éléments sont endommagés sur le serveur et manquent à cet export. La personne qui gère le serveur les a peut-être dans une sauvegarde.',
  },
  es: {
    folders: {
      deleted: 'Eliminados hace poco',
      portraits: 'Retratos',
      interviews: 'Entrevistas',
      elsewhere: 'En otros palacios',
    },
    untitled: 'Sin título',
    guide: [
      'Esta es una exportación de Family Memory Palace. No necesita la aplicación para abrirla.',
      'Las carpetas contienen las fotos, los vídeos y las grabaciones tal como se subieron, por palacio, ala y sala.',
      'Las historias, fechas, personas y entrevistas están en palace.json, que se abre con cualquier editor de texto (JSON, UTF-8). Ahí figura también la suma de comprobación SHA-256 de cada archivo.',
    ],
    missing:
      'Estos elementos están dañados en el servidor y faltan en esta exportación. Quien gestiona el servidor quizá los tenga en una copia de seguridad.',
  },
};

export const archiveText = (locale: Locale): ArchiveText => ARCHIVE_TEXT[locale];
