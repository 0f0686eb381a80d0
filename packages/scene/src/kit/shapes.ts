import type { Chart } from './chart';
import type { Material } from './materials';
import { add, clamp, cross, lerp, mix, sub, TAU, unit, type Vec2, type Vec3 } from './maths';
import { Surfaces } from './surfaces';

/** A moulding's section as [offset, z] points, listed so that offset grows across its front. */
export type Profile = readonly Vec2[];

function along(points: Profile, t: number): Vec2 {
  const at = t * (points.length - 1);
  const i = clamp(Math.floor(at), 0, points.length - 2);
  return [
    lerp(points[i][0], points[i + 1][0], at - i),
    lerp(points[i][1], points[i + 1][1], at - i),
  ];
}

/** Boxes, beams, mouldings and turned things. */
export class Shapes extends Surfaces {
  /** The front is the side that alongU × alongV points to. */
  quad(corner: Vec3, alongU: Vec3, alongV: Vec3, material: Material): Chart {
    return this.patch(
      (u, v) => add(add(corner, alongU, u), alongV, v),
      1,
      1,
      material,
      unit(cross(alongU, alongV)),
    );
  }

  /** `faces` picks from Front, Left, Right, Top, Under and Back. Leave out what nobody sees. */
  box(
    x0: number,
    x1: number,
    y0: number,
    y1: number,
    z0: number,
    z1: number,
    material: Material,
    faces = 'FLRTU',
  ): void {
    const [wide, high, deep] = [x1 - x0, y1 - y0, z1 - z0];
    if (faces.includes('F')) this.quad([x0, y0, z1], [wide, 0, 0], [0, high, 0], material);
    if (faces.includes('B')) this.quad([x1, y0, z0], [-wide, 0, 0], [0, high, 0], material);
    if (faces.includes('L')) this.quad([x0, y0, z0], [0, 0, deep], [0, high, 0], material);
    if (faces.includes('R')) this.quad([x1, y0, z1], [0, 0, -deep], [0, high, 0], material);
    if (faces.includes('T')) this.quad([x0, y1, z1], [wide, 0, 0], [0, 0, -deep], material);
    if (faces.includes('U')) this.quad([x0, y0, z0], [wide, 0, 0], [0, 0, deep], material);
  }

  /** An open-ended beam: `deep` along `up`, which must not be parallel to it, and `wide` across. */
  bar(
    from: Vec3,
    to: Vec3,
    wide: number,
    deep: number,
    material: Material,
    up: Vec3 = [0, 0, 1],
  ): void {
    const run = sub(to, from);
    const side = unit(cross(up, run));
    const top = unit(cross(run, side));
    const corner = (i: number, j: number) =>
      add(add(from, side, (i * wide) / 2), top, (j * deep) / 2);
    const corners = [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)];
    corners.forEach((start, i) =>
      this.quad(start, sub(corners[(i + 1) % 4], start), run, material),
    );
  }

  /** Carries a profile along a path: `place` gives the point for t from 0 to 1. */
  sweep(
    place: (t: number, offset: number, z: number) => Vec3,
    steps: number,
    profile: Profile,
    material: Material,
  ): void {
    for (let i = 1; i < profile.length; i++) {
      const [from, to] = [profile[i - 1], profile[i]];
      this.patch(
        (u, v) => place(u, lerp(from[0], to[0], v), lerp(from[1], to[1], v)),
        steps,
        1,
        material,
      );
    }
  }

  /** A straight moulding on the wall; offsets go to the left of the direction of travel. */
  run(
    x0: number,
    y0: number,
    x1: number,
    y1: number,
    profile: Profile,
    material: Material,
    mitred = false,
  ): void {
    const span = Math.hypot(x1 - x0, y1 - y0);
    const [dx, dy] = [(x1 - x0) / span, (y1 - y0) / span];
    const place = (t: number, offset: number, z: number): Vec3 => {
      const travelled = t * span + (mitred ? (2 * t - 1) * offset : 0);
      return [x0 + dx * travelled - dy * offset, y0 + dy * travelled + dx * offset, z];
    };
    this.sweep(place, 1, profile, material);
  }

  /** A mitred frame round a rectangle; offsets go outwards. */
  border(
    x0: number,
    x1: number,
    y0: number,
    y1: number,
    profile: Profile,
    material: Material,
  ): void {
    this.run(x0, y1, x1, y1, profile, material, true);
    this.run(x1, y1, x1, y0, profile, material, true);
    this.run(x1, y0, x0, y0, profile, material, true);
    this.run(x0, y0, x0, y1, profile, material, true);
  }

  /** An elliptical moulding, clockwise from the left; `from` and `to` are in half turns. */
  arc(
    x: number,
    y: number,
    radiusX: number,
    radiusY: number,
    profile: Profile,
    material: Material,
    steps = 14,
    from = 0,
    to = 1,
  ): void {
    const place = (t: number, offset: number, z: number): Vec3 => {
      const angle = Math.PI * lerp(from, to, t);
      return [
        x - Math.cos(angle) * (radiusX + offset),
        y + Math.sin(angle) * (radiusY + offset),
        z,
      ];
    };
    this.sweep(place, steps, profile, material);
  }

  /** Two jambs and a round head. */
  arch(
    x: number,
    foot: number,
    spring: number,
    radius: number,
    profile: Profile,
    material: Material,
    steps = 14,
  ): void {
    this.run(x - radius, foot, x - radius, spring, profile, material);
    this.arc(x, spring, radius, radius, profile, material, steps);
    this.run(x + radius, spring, x + radius, foot, profile, material);
  }

  /** Turns [radius, y] points, listed from the bottom up, about an upright axis. */
  lathe(
    x: number,
    z: number,
    points: Profile,
    material: Material,
    steps = 16,
    smooth = false,
  ): void {
    const sections = smooth ? [points] : points.slice(1).map((point, i) => [points[i], point]);
    for (const section of sections) {
      const place = (u: number, v: number): Vec3 => {
        const [radius, y] = along(section, v);
        return [x + radius * Math.sin(u * TAU), y, z + radius * Math.cos(u * TAU)];
      };
      this.patch(place, steps, section.length - 1, material);
    }
  }

  ball(centre: Vec3, radius: number, material: Material, columns = 8, rows = 5): void {
    const place = (u: number, v: number): Vec3 => {
      const ring = Math.sin(v * Math.PI);
      return add(
        centre,
        [ring * Math.sin(u * TAU), -Math.cos(v * Math.PI), ring * Math.cos(u * TAU)],
        radius,
      );
    };
    this.patch(place, columns, rows, material);
  }

  /** `radius(t, angle)` round `curve(t)`; `across` must never be parallel to the curve. */
  tube(
    curve: (t: number) => Vec3,
    radius: (t: number, angle: number) => number,
    material: Material,
    around = 6,
    steps = 6,
    across: Vec3 = [0.83, 0.05, 0.55],
  ): void {
    const place = (u: number, v: number): Vec3 => {
      const heading = sub(curve(v + 0.01), curve(v - 0.01));
      const side = unit(cross(across, heading));
      const top = unit(cross(heading, side));
      const reach = radius(v, u * TAU);
      return add(add(curve(v), side, Math.cos(u * TAU) * reach), top, Math.sin(u * TAU) * reach);
    };
    this.patch(place, around, steps, material);
  }

  rod(from: Vec3, to: Vec3, radius: number, material: Material, around = 6): void {
    this.tube(
      t => mix(from, to, t),
      () => radius,
      material,
      around,
      1,
    );
  }
}
