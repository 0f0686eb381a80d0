import { PICTURE_SIDE_PX } from '@palace/domain';

import { furnish } from '../forms/furnish';
import type { Furnishing } from '../forms/furnishing';
import type { Arrival, Exhibit, Pose, Space, Studied } from '../protocol';
import { titleCardItem } from '../render/lettering';
import { Lens } from '../render/lens';
import type { Screen } from '../render/screen';
import { pictureItem, type SheetItem } from '../render/sheet';
import { Stage } from '../render/stage';
import { MAX_BUILT_BAYS, type Plan } from '../space/plan';
import { Ground } from '../walk/ground';
import { Walker, type WalkerHost } from '../walk/walker';
import type { Pictures } from './pictures';
import { sharpCopies, type SharpCopy } from './sharpness';
import type { Plot } from './yard';

const exhibitsOf = (space: Space): Exhibit[] => (space.kind === 'hall' ? [] : space.exhibits);
export const picturesOf = (space: Space): string[] =>
  exhibitsOf(space).map(({ picture }) => picture);
const LEAST_DEPTH = 0.2;
const isMisty = ({ gallery }: Plan): boolean => (gallery?.bays ?? 0) > MAX_BUILT_BAYS;
export const haveOneStage = (a: Plan, b: Plan): boolean =>
  a.buildingKey === b.buildingKey && isMisty(a) === isMisty(b);

/** A stay in one building: the visitor, the stage, and the pictures on its walls. */
export class Stay {
  readonly walker: Walker;
  private readonly stage: Stage;
  private polishing: Generator<void, void> | null;
  private furnishing!: Furnishing;
  private furnishedFrom = 0;
  private furnishedWith = '';
  /** Names what each sheet holds, to tell when it must be painted again. */
  private readonly painted = { wall: '', sharp: '' };
  /** By exhibit. Null stands for its title card. */
  private readonly lastPictures = new Map<string, string | null>();

  constructor(
    public plan: Plan,
    private readonly plot: Plot,
    private readonly screen: Screen,
    private readonly pictures: Pictures,
    host: WalkerHost,
  ) {
    this.stage = new Stage(screen.renderer, plot.building, plan.forms, isMisty(plan));
    this.polishing = this.stage.polish();
    const ground = new Ground(plan, plot.building, plot.floor);
    this.walker = new Walker(ground, ground.arrive({ at: 'entrance' }), host);
  }

  /** Does beforehand, on the processor alone, what `update` and polishing would otherwise do. */
  *ready(): Generator<void, void> {
    this.refurnish();
    yield;
    if (!this.awaitsWallPictures) this.hangWallPictures();
    yield;
    yield* this.stage.platemaking;
  }

  upload(): Generator<void, void> {
    return this.stage.upload();
  }

  /** Whether `update` can show this plan without a new stage. */
  canBecome(plan: Plan): boolean {
    return haveOneStage(plan, this.plan);
  }

  update(plan: Plan, arrival: Arrival | undefined): void {
    const { walker, plot } = this;
    this.plan = plan;
    const ground = new Ground(plan, plot.building, plot.floor);
    walker.reground(ground, ground.arrive(arrival ?? { at: 'pose', pose: walker.pose }));
    this.refurnish();
    this.hangWallPictures();
  }

  get isPolished(): boolean {
    return !this.polishing;
  }

  polishOneStep(): void {
    if (this.polishing?.next().done) this.polishing = null;
  }

  get awaitsWallPictures(): boolean {
    return picturesOf(this.plan.space).some(picture => this.pictures.awaits(picture, 'wall'));
  }

  hangWallPictures(): void {
    this.paintIfChanged(
      'wall',
      exhibitsOf(this.plan.space).flatMap(exhibit => this.wallItem(exhibit) ?? []),
    );
  }

  studied(): Studied | null {
    const stop = this.walker.facing?.stop;
    const print = this.furnishing.prints.find(
      ({ exhibit }) => stop?.kind === 'exhibit' && exhibit.id === stop.id,
    );
    const lens = this.lensInBuilding(this.walker.pose);
    if (!print || print.corners.some(corner => lens.depthOf(corner) < LEAST_DEPTH)) return null;
    const { width, height } = this.screen.size;
    return {
      exhibitId: print.exhibit.id,
      corners: print.corners.map(corner => {
        const [x, y] = lens.onScreen(corner);
        return [x * width, y * height];
      }),
    };
  }

  /** Asks for sharp copies of what is large on screen from a pose. */
  needSharpPictures(pose: Pose): SharpCopy[] {
    const copies = sharpCopies(
      this.furnishing,
      this.lensInBuilding(pose),
      this.screen.size.height * this.screen.restingDensity,
    );
    for (const size of ['near', 'full'] as const)
      this.pictures.need(
        copies.filter(copy => size === 'near' || copy.size === size).map(copy => copy.picture),
        size,
      );
    return copies;
  }

  /** False while some of them are still on their way. */
  hasAll(copies: SharpCopy[]): boolean {
    return !copies.some(
      ({ picture, size }) =>
        this.pictures.awaits(picture, size) || this.pictures.awaits(picture, 'near'),
    );
  }

  /** False if they were up already. */
  hangSharpPictures(copies: SharpCopy[]): boolean {
    const items = copies.flatMap(({ picture, size, side }) => {
      const bitmap = this.pictures.get(picture, size) ?? this.pictures.get(picture, 'near');
      return bitmap ? [pictureItem(picture, bitmap, side)] : [];
    });
    return this.paintIfChanged('sharp', items);
  }

  lensAt(pose: Pose): Lens {
    return new Lens(pose, this.screen.size.width / this.screen.size.height);
  }

  drawWalking(scale: number): void {
    const { ground, pose } = this.walker;
    ground.follow(pose);
    if (ground.firstBay !== this.furnishedFrom) this.refurnish();
    this.screen.drawWalking(this.stage, this.lensInBuilding(pose), scale);
  }

  drawResting(): void {
    this.screen.drawResting(this.stage, this.lensInBuilding(this.walker.pose));
  }

  dispose(): void {
    this.stage.dispose();
  }

  private lensInBuilding(pose: Pose): Lens {
    return this.lensAt({ ...pose, z: pose.z + this.walker.ground.shift });
  }

  private refurnish(): void {
    const { firstBay } = this.walker.ground;
    const contents = JSON.stringify(this.plan.space);
    if (firstBay === this.furnishedFrom && contents === this.furnishedWith) return;
    this.furnishedFrom = firstBay;
    this.furnishedWith = contents;
    this.furnishing = furnish(this.plan, this.plot.building, this.furnishedFrom);
    this.stage.display.furnish(this.furnishing);
  }

  /** While an exhibit's new picture is on its way, its last one stays up. */
  private wallItem(exhibit: Exhibit): SheetItem | undefined {
    const bitmap = this.pictures.get(exhibit.picture, 'wall');
    if (bitmap !== undefined) this.lastPictures.set(exhibit.id, bitmap && exhibit.picture);
    const source = this.lastPictures.get(exhibit.id);
    if (source === null) return titleCardItem(exhibit, PICTURE_SIDE_PX.wall);
    const shown = source && this.pictures.get(source, 'wall');
    return shown
      ? { ...pictureItem(exhibit.picture, shown, PICTURE_SIDE_PX.wall), source }
      : undefined;
  }

  private paintIfChanged(sheet: keyof Stay['painted'], items: SheetItem[]): boolean {
    const contents = items.map(({ key, source, width }) => `${key} ${source} ${width}`).join();
    if (contents === this.painted[sheet]) return false;
    this.painted[sheet] = contents;
    this.stage.display.paint(sheet, items);
    return true;
  }
}
