import type { HallDesign } from '../kit';
import { corridor } from '../wings/roots/corridor';
import { door } from '../wings/roots/door';

export const hall: HallDesign = { ...corridor, newDoor: door };
