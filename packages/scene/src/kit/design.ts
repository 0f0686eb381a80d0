import type { Kit } from './kit';
import type { Material } from './materials';
import type { Vec3 } from './maths';

/** Colours of light are linear, where 1 is about white. */
export interface Daylight {
  /** Or the moon. */
  sun: {
    /** A unit vector towards it. In a gallery, keep it nearly across the length. */
    direction: Vec3;
    colour: Vec3;
    /** How much of it reaches a point, from 0 to 1: keeps it off pictures, and from burning out pale walls. */
    veil?: (point: Vec3) => number;
    /** Leaves above this height get the sun through the roof. */
    crownAbove?: number;
  };
  sky: { zenith: Vec3; horizon: Vec3; ground: Vec3 };
  exposure: number;
  /** The colour of the air, of sun shafts and of a long gallery's far end. */
  haze: Vec3;
}

/** A painting of VIEW_SIZE that wraps round the horizon. It reaches about 25° above it, and its top row is the sky beyond. */
export interface View {
  repeats: number;
  paint(canvas: CanvasRenderingContext2D): void;
}
export const VIEW_SIZE = { width: 1536, height: 512, horizon: 0.62 };

/** What any space has besides its shape. Shader sources may use all of `render/shaders/patterns.ts`. */
export interface Setting {
  daylight: Daylight;
  view: View;
  /** GLSL for `Look floorAt(vec3 colour, vec2 at, float blur)`: `at` is x and z; `blur` is metres a pixel. */
  floor: string;
  /** A matt floor skips the reflection while walking, which is cheaper. */
  polishedFloor: boolean;
  /** GLSL for `Look patternAt(int id, vec3 colour, vec2 at, vec3 place, float blur)`, for `patterned` materials. */
  patterns?: string;
}

export interface RoomDesign extends Setting {
  dressings: number;
  /** Dressings share one bake, so they may differ only in colours, finishes and `unbaked` props. */
  build(kit: Kit, dressing: number): void;
}

/** A corridor or the hall: any number of like bays along -z, between two end walls. */
export interface GalleryDesign extends Setting {
  bayLength: number;
  /**
   * On the plane where the first bay begins, facing down the gallery. It builds a vestibule behind
   * that plane, deep enough for the first bay to be seen from the entrance. A corridor's has the way out.
   */
  nearEnd(kit: Kit): void;
  /**
   * About the bay's middle, the same every time. Patterns and the floor are laid out for the first
   * three bays and the second repeats, so they must join up at `bayLength`.
   */
  bay(kit: Kit): void;
  /** On the far wall, which faces the entrance. A corridor's has one place, for the door that adds a room. */
  farEnd(kit: Kit): void;
  /** Unbaked, for a place that has neither a door nor a painting. */
  ornament(kit: Kit, variant: number): void;
}

/** A rectangle on the wall, about x = 0. */
export interface Opening {
  halfWidth: number;
  halfHeight: number;
  centre: number;
}

/** A wing's styling of the forms. None of it is baked. */
export interface FormStyle {
  /** The picture lights' linear colour. */
  lampColour: Vec3;
  /** The moulding, up to 8 cm wide, round a mat at z = 0.022. `variant` is the slot's number. */
  frame(kit: Kit, opening: Opening, variant: number): void;
  mat: Material;
  /** A corridor painting's moulding, up to 15 cm wide, round a canvas at z = 0.03. */
  grandFrame(kit: Kit, opening: Opening): void;
  /** The lamp over a corridor painting. */
  pictureLight(kit: Kit, height: number): void;
  /** Up to 4 cm wide, round a screen at z = 0.07. */
  bezel(kit: Kit, opening: Opening): void;
  album: { cover: Material; paper: Material; ribbon: Material; rest: Material };
  /** From the ledge up to 1.27 at z = 0.22, behind the album. */
  lectern(kit: Kit): void;
  /** From the ledge up to 1.34 at z = 0.27, where a cup of 16 cm radius meets the orb. */
  orbStand(kit: Kit): void;
  /** sRGB from 0 to 1, for its rim and halo. */
  orbGlow: Vec3;
  plate: { face: Material; rim: Material; ink: string };
  /** A CSS colour that reads well on the wall, for the prompts in empty slots. */
  promptInk: string;
}

export interface WingDesign {
  room: RoomDesign;
  corridor: GalleryDesign;
  forms: FormStyle;
  /** A shut door that stands out from the wall within PLACE, with at least one 'door' sign. Also shown in the hall. */
  door(kit: Kit): void;
  /** A second 'door' sign that stands out above head height, since a corridor's side doors are seen at a slant. */
  sideSign?(kit: Kit): void;
}

export interface HallDesign extends GalleryDesign {
  /** The door that adds a wing. */
  newDoor(kit: Kit): void;
}
