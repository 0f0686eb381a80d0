import { core } from './core';
import { media } from './media';
import { people } from './people';

export const ROWS = [people, core, media];
