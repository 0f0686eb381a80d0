import type { Probe } from './chart';
import { material as makeMaterial, type Material } from './materials';
import { add, nested, toWorld, turned, UP, type Frame, type Vec3 } from './maths';
import { EYE_HEIGHT } from './measures';
import { Shapes } from './shapes';

/** Bottom left, bottom right, top right, top left. */
export type Corners = Vec3[];

/** Where an exhibit or a door goes: x = 0 of `frame`, on the wall at z = 0. */
export interface Spot {
  frame: Frame;
  width: number;
  probe: Probe;
}

export interface Lamp {
  position: Vec3;
  /** Linear light at one metre. */
  colour: Vec3;
  haloRadius: number;
}

export interface Sign {
  /** The name of what is behind the door, or of the space itself. */
  says: 'door' | 'title';
  corners: Corners;
  /** A CSS colour. */
  ink: string;
}

export interface Window {
  low: Vec3;
  high: Vec3;
  inward: Vec3;
}

/** Stands in for the centrepiece in the floor's reflection, which is captured without it. */
export interface Drum {
  centre: Vec3;
  radius: number;
  height: number;
}

const FLOOR_CELL = 1.3;
const PROBE_MATERIAL = makeMaterial(0, 'plaster');
// prettier-ignore
export const PROBE_SIDES: Vec3[] = [[1, 0, 0], [-1, 0, 0], [0, 1, 0], [0, -1, 0], [0, 0, 1], [0, 0, -1]];

/** What a design builds with: the shapes, and the means to say what they are for. */
export class Kit extends Shapes {
  readonly slots: Spot[] = [];
  readonly places: Spot[] = [];
  readonly lamps: Lamp[] = [];
  readonly signs: Sign[] = [];
  readonly openings: Vec3[][] = [];
  readonly windows: Window[] = [];
  exit: Frame | null = null;
  drum: Drum | null = null;
  start = { x: 0, z: 0, yaw: 0 };

  /** A rectangle of floor, drawn by the design's `floor` shader. Walls may cut it to any plan. */
  floor(x0: number, x1: number, z0: number, z1: number, material: Material): void {
    // Its gloss is worked out per vertex while walking, so it needs a grid.
    const [columns, rows] = [x1 - x0, z1 - z0].map(side => Math.ceil(side / FLOOR_CELL));
    this.within({ layer: 'floor' }, () =>
      this.patch(
        (u, v) => [x0 + (x1 - x0) * u, 0, z1 - (z1 - z0) * v],
        columns,
        rows,
        material,
        UP,
      ),
    );
  }

  /** One of a room's 40 slots on the current wall. Declare them from the entrance, left to right. */
  slot(x: number, width: number): void {
    this.slots.push(this.spot(x, width));
  }

  /** A place in a gallery, on the current wall. Declare a bay's places in the order of walking. */
  place(x: number, width: number): void {
    this.places.push(this.spot(x, width));
  }

  /** Marks x = 0 of the current wall as the way out. The design builds the door there. */
  wayOut(): void {
    this.exit = this.frame;
  }

  /** Where a visitor stands on coming in, on the plan. A yaw of 0 looks along -z. */
  entrance(x: number, z: number, yaw: number): void {
    this.start = { x, z, yaw };
  }

  /** Builds the thing in the middle, which stands at the current origin and is about this large at its foot. */
  centrepiece(radius: number, height: number, build: () => void): void {
    this.drum = { centre: this.frame.origin, radius, height };
    this.within({ layer: 'centrepiece' }, build);
  }

  /** Builds props that may differ between dressings. They cast no shadow, and are lit as `litAt` is. */
  unbaked(litAt: Vec3, build: () => void): void {
    this.within({ probe: this.probe(litAt) }, build);
  }

  lamp(position: Vec3, colour: Vec3, haloRadius = 0): void {
    this.lamps.push({ position: toWorld(this.frame, position), colour, haloRadius });
  }

  /** Lettering on the current wall, a few millimetres in front of its board. */
  sign(says: Sign['says'], centre: Vec3, width: number, height: number, ink: string): void {
    this.signs.push({ says, corners: this.corners(centre, width, height), ink });
  }

  /** A convex polygon through which the view shows; it is drawn nowhere else. Too large is fine. */
  opening(points: Vec3[]): void {
    this.openings.push(points.map(point => toWorld(this.frame, point)));
  }

  /** A shaft of dusty light falls from between these opposite corners, if the sun faces this wall. */
  sunShaft(low: Vec3, high: Vec3): void {
    this.windows.push({
      low: toWorld(this.frame, low),
      high: toWorld(this.frame, high),
      inward: turned(this.frame, [0, 0, 1]),
    });
  }

  corners(centre: Vec3, width: number, height: number, up: Vec3 = UP): Corners {
    const corner = (i: number, j: number) =>
      toWorld(this.frame, add(add(centre, [1, 0, 0], (i * width) / 2), up, (j * height) / 2));
    return [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)];
  }

  private spot(x: number, width: number): Spot {
    return {
      frame: nested(this.frame, [x, 0, 0]),
      width,
      probe: this.probe([x, EYE_HEIGHT, 0.45]),
    };
  }

  private probe(point: Vec3): Probe {
    return {
      frame: this.frame,
      sides: PROBE_SIDES.map(side => this.pointChart(point, side, PROBE_MATERIAL)),
    };
  }
}
