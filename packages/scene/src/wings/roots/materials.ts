import { material, type Material, type Profile } from '../../kit';

export const PLASTER = material(0xe0d5c2, 'plaster');
export const STONE = material(0xd3c5ac, 'ashlar');
export const TRIM = material(0xddd2ba, 'plaster');
export const WHITE = material(0xe8e2d2, 'paint');
export const OAK = material(0x81644a, 'wood');
export const WALNUT = material(0x6c4d36, 'wood');
export const BOARDS = material(0xdcd2c0, 'boards', { texel: 0.13 });
export const PARQUET = material(0x957352, 'wood', { texel: 0.05 });
export const GILT_INK = '#f4d48a';

export interface Dressing {
  silk: Material;
  leather: Material;
  petals: number[];
  /** What lies on the bench. */
  leftBehind: 'oranges' | 'books' | 'hat';
}

export const DRESSINGS: Dressing[] = [
  {
    silk: material(0x43584e, 'cloth'),
    leather: material(0x7a4c34, 'leather'),
    petals: [0xf2ecdc, 0xf0dc9c],
    leftBehind: 'oranges',
  },
  {
    silk: material(0x68403e, 'cloth'),
    leather: material(0x46523e, 'leather'),
    petals: [0xc8484a, 0xe08a8c],
    leftBehind: 'books',
  },
  {
    silk: material(0x41526a, 'cloth'),
    leather: material(0x8a6a44, 'leather'),
    petals: [0x8490d4, 0xb0a4dc],
    leftBehind: 'hat',
  },
];

// prettier-ignore
export const CORNICE: Profile = [[0, 0], [0, 0.05], [0.2, 0.05], [0.24, 0.1], [0.33, 0.1], [0.33, 0.22], [0.38, 0.22], [0.47, 0.33], [0.5, 0.33], [0.5, 0]];
// prettier-ignore
export const ARCHITRAVE: Profile = [[-0.006, -0.02], [-0.006, 0.035], [0.09, 0.045], [0.11, 0.075], [0.135, 0]];
