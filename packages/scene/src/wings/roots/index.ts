import type { WingDesign } from '../../kit';
import { corridor } from './corridor';
import { door, sideSign } from './door';
import { forms } from './forms';
import { room } from './room';

export const wing: WingDesign = { room, corridor, forms, door, sideSign };
