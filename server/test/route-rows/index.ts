import { core } from './core';
import { media } from './media';
import { people } from './people';
import { access } from './access';
import { interviews } from './interviews';
import { legacy } from './legacy';
import { exporting } from './export';
import { deletion } from './deletion';
import { passkeys } from './passkeys';

export const ROWS = [
  passkeys,
  deletion,
  exporting,
  legacy,
  interviews,
  access,
  people,
  core,
  media,
];
