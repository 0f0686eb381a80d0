import type { HallDesign, WingDesign } from '../kit/design';

/** A wing is found by its folder's name, and fetched when first needed. */
export async function loadWing(theme: string): Promise<WingDesign> {
  const folder: { wing: WingDesign } = await import(`../wings/${theme}/index.ts`);
  return folder.wing;
}

export async function loadHall(): Promise<HallDesign> {
  return (await import('../hall')).hall;
}
