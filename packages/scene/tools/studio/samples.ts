import { times } from '../../src/kit/maths';
import type { Exhibit, ExhibitForm, Space } from '../../src/protocol';
import { WING_FOLDERS } from '../baker/subjects';

export interface Sampling {
  /** How many memories hang there. */
  fill: number;
  /** How many rooms a corridor has, or wings the hall. */
  doors: number;
  dressing: number;
  /** The pictures' sizes, used in turn. */
  shapes: { width: number; height: number }[];
}

const FORMS: ExhibitForm[] = ['frame', 'album', 'orb', 'screen', 'frame', 'frame', 'frame'];
const CAPTIONS = [
  'First summer, 1961',
  'Oma & Opa',
  'Sunday walk 🌳',
  'Goldene Hochzeit der Urgroßeltern im Schwarzwälder Freilichtmuseum',
  'L’été à Saint-Malo',
  'The harvest',
];
const SIGNS = [
  'Childhood',
  'The old house',
  'Weihnachtsfeierlichkeiten bei den Großeltern',
  'Año nuevo 🎉',
];
const PROMPTS = [
  'The kitchen you grew up in',
  'Der Tag, an dem ihr euch kennengelernt habt',
  'Your first school',
];

/** A space of `subject` with made-up contents. */
export function sampleSpace(subject: string, { fill, doors, dressing, shapes }: Sampling): Space {
  const [theme, kind] = subject.split('/');
  const exhibits = times(Math.min(fill, kind === 'room' ? 40 : 12), (slot): Exhibit => {
    const picture = slot % shapes.length;
    return {
      id: `memory ${slot}`,
      slot,
      form: FORMS[slot % FORMS.length],
      caption: CAPTIONS[slot % CAPTIONS.length],
      picture: `${picture}`,
      playable: slot % 14 === 3,
      ...shapes[picture],
    };
  });
  const base = {
    id: subject,
    title: 'Our Family',
    exit: { id: 'exit', sign: kind === 'room' ? 'The corridor' : 'Entrance hall' },
  };
  if (kind === 'room')
    return { ...base, kind, theme, dressing, exhibits, canHang: true, prompts: PROMPTS };
  const galleryDoors = times(doors, i => ({
    id: `door ${i}`,
    sign: SIGNS[i % SIGNS.length],
    theme: WING_FOLDERS[i % WING_FOLDERS.length],
  }));
  const gallery = {
    ...base,
    doors: galleryDoors,
    addDoor: { id: 'add', sign: kind ? 'Add a room' : 'Add a wing' },
  };
  return kind ? { ...gallery, kind: 'corridor', theme, exhibits } : { ...gallery, kind: 'hall' };
}
