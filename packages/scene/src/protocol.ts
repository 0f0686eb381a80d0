// All that passes between the scene and its host. It is plain JSON, because on phones it crosses a WebView bridge.

export type ExhibitForm = 'frame' | 'album' | 'screen' | 'orb';
export type PictureSize = 'wall' | 'near' | 'full';

export interface Exhibit {
  id: string;
  /** From the entrance. In a corridor, 0 is the first painting. */
  slot: number;
  /** Ignored in a corridor, where every exhibit is a painting. */
  form: ExhibitForm;
  caption: string;
  /** Of the upright picture, in pixels. */
  width: number;
  height: number;
  /** Names the picture in `need-pictures`. It changes only when the picture does. */
  picture: string;
  /** Shows the play badge. */
  playable: boolean;
  /** A few words on a tag, such as that it has yet to be uploaded. */
  notice?: string;
}

export interface Door {
  id: string;
  sign: string;
  /** The wing behind it, whose style a door in the hall wears. */
  theme?: string;
}

interface SpaceBase {
  id: string;
  /** Lettered on the building itself: the palace's, the wing's or the room's name. */
  title: string;
}

export interface RoomSpace extends SpaceBase {
  kind: 'room';
  theme: string;
  dressing: number;
  exhibits: Exhibit[];
  exit: Door;
  /** Whether empty slots are marked and can be tapped. */
  canHang: boolean;
  /** Written in the first empty slots, one each, where `canHang`. */
  prompts: string[];
}

export interface CorridorSpace extends SpaceBase {
  kind: 'corridor';
  theme: string;
  exhibits: Exhibit[];
  doors: Door[];
  exit: Door;
  /** At the far end. */
  addDoor?: Door;
}

export interface HallSpace extends SpaceBase {
  kind: 'hall';
  doors: Door[];
  /** After the last wing's door. */
  addDoor?: Door;
}

export type Space = RoomSpace | CorridorSpace | HallSpace;

/** Something that one can stand before. */
export type Stop =
  | { kind: 'exhibit'; id: string }
  | { kind: 'door'; id: string }
  | { kind: 'vacancy'; slot: number; prompt?: string };

export interface Pose {
  x: number;
  z: number;
  /** Radians, anticlockwise from above; 0 looks away from the entrance. */
  yaw: number;
  /** How far the lens is shifted up, in screen heights. */
  rise: number;
  /** 0 is the walking lens, and 1 the narrower one for standing before something. */
  zoom: number;
}

/** The picture that the visitor has stopped before, so that the host can lay a video or a story by it. */
export interface Studied {
  exhibitId: string;
  /** In CSS pixels from the scene's top left: bottom left, bottom right, top right, top left. */
  corners: [x: number, y: number][];
}

export type Arrival =
  | { at: 'entrance' }
  /** Facing it. */
  | { at: 'stop'; stop: Stop }
  /** Having just come out of it. */
  | { at: 'door'; id: string }
  | { at: 'pose'; pose: Pose };

export interface SceneSettings {
  /** Moves become fades. */
  reducedMotion: boolean;
  /** Turns off the adaptive walking resolution. */
  fixedResolution: boolean;
  /** False while a screen or dialog covers the scene, which then ignores keys and draws nothing. */
  active: boolean;
  /** The touch joystick's distance from the scene's left and bottom edges in CSS pixels, or null for none. */
  joystick: { left: number; bottom: number } | null;
}

export const JOYSTICK_SIZE_PX = 112;

export type SceneCommand =
  /** Dissolves into a space. The one already shown is updated in place, and moved in only by an `arrival`. */
  | { type: 'show'; space: Space; arrival?: Arrival }
  /** Readies a space that may be shown next, and asks for its pictures. */
  | { type: 'prepare'; space: Space }
  /** A same-origin, blob or data URL; null if the picture cannot be had now, which shows its title on a card. */
  | { type: 'picture'; picture: string; size: PictureSize; url: string | null }
  /** Glides there, and ends with `arrived`. */
  | { type: 'go-to'; stop: Stop }
  /** Glides to the next or the previous exhibit or door, round the space. */
  | { type: 'step'; by: 1 | -1 }
  /** Stands still, wherever a glide has got to. */
  | { type: 'halt' }
  | { type: 'settings'; settings: Partial<SceneSettings> };

export type SceneEvent =
  /** After every start. The host answers with `settings` and `show`. */
  | { type: 'ready' }
  /** The host answers each with a `picture`. */
  | { type: 'need-pictures'; pictures: string[]; size: PictureSize }
  /** A frame has been drawn with all the space's wall pictures. */
  | { type: 'shown'; spaceId: string }
  /** What the visitor now stands before. */
  | { type: 'facing'; stop: Stop | null }
  | { type: 'arrived'; stop: Stop }
  /** It was tapped and has been reached, or Enter was pressed before it: open it, go through, or hang there. */
  | { type: 'chosen'; stop: Stop }
  /** The visitor is near this door or on the way to it: a good time to `prepare` what is behind. */
  | { type: 'approaching'; doorId: string }
  /** The visitor has taken the controls: a tap, a drag, the joystick or a key. */
  | { type: 'touched' }
  /** Where the visitor stopped, for coming back to. */
  | { type: 'rested'; spaceId: string; pose: Pose }
  /** Null as soon as those corners no longer hold. */
  | { type: 'studying'; studied: Studied | null }
  /** The picture is final, and nothing more is drawn until something changes. */
  | { type: 'settled'; spaceId: string }
  /** The scene is dead. The host may mount a new one. */
  | { type: 'failed'; reason: 'no-graphics' | 'context-lost' | 'load' };

/** The one message that is no JSON: a phone's page sends it back, to show that it still runs. */
export const PING = 'ping';

export interface SceneHandle {
  send(command: SceneCommand): void;
  dispose(): void;
}
