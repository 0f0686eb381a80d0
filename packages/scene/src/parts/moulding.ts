import type { Kit, Material, Opening, Profile } from '../kit';

/** A mitred moulding round an opening; the profile's offsets go outwards from it. */
export function moulding(
  kit: Kit,
  { halfWidth, halfHeight, centre }: Opening,
  profile: Profile,
  material: Material,
): void {
  kit.border(-halfWidth, halfWidth, centre - halfHeight, centre + halfHeight, profile, material);
}
