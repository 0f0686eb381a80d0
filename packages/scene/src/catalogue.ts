// Written by `npm run bake` from the wing folders, because Metro cannot list a folder.
import { card as craft } from './wings/craft/card';
import { card as home } from './wings/home/card';
import { card as passions } from './wings/passions/card';
import { card as roots } from './wings/roots/card';
import { card as travels } from './wings/travels/card';

export const WING_CARDS = { craft, home, passions, roots, travels };
