import { core } from './core';
import { media } from './media';
import { people } from './people';
import { access } from './access';
import { interviews } from './interviews';

export const ROWS = [interviews, access, people, core, media];
