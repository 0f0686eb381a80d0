import type { BufferGeometry, Mesh, Scene, ShaderMaterialParameters, Texture } from 'three';

import type { Furnishing } from '../forms/furnishing';
import type { Corners } from '../kit/kit';
import type { Vec3 } from '../kit/maths';
import { lightVertices } from '../light/vertex-light';
import { glowQuads, washQuads } from './air';
import { addMesh, Belongings, BOTH_SIDES, LAID_OVER, Quads, SCREENED } from './gpu';
import { KitGeometry } from './kit-geometry';
import type { Lens } from './lens';
import { labelItem } from './lettering';
import { markItem } from './marks';
import { BY_VERTEX, cutIntoPieces } from './pieces';
import type { PreparedBuilding } from './prepared';
import { orbs, glows, prints, SHEETS, washes } from './shaders/cards';
import type { ShaderPair } from './shaders/common';
import { surfaceShader } from './shaders/surface';
import { byVertex } from './shaders/walking';
import { paintSheet, type Sheet, type SheetItem } from './sheet';

const NO_CELL = [0, 0, 1, 1];
type SheetName = 'wall' | 'sharp' | 'lettering';

/** A space's furnishing on the GPU. Unlike the building, it changes while the visitor is there. */
export class Display {
  private readonly sheets = new Map<SheetName, Sheet>();
  private readonly meshes: Record<'bodies' | 'washes' | 'glows' | 'prints' | 'orbs', Mesh[]>;
  private readonly furniture: Belongings;
  private readonly cards: Belongings;
  private furnishing: Furnishing | null = null;
  private lettered: { corners: Corners; item: SheetItem }[] = [];
  private bodies: KitGeometry | null = null;

  constructor(
    private readonly belongings: Belongings,
    private readonly building: PreparedBuilding,
    private readonly orbGlow: Vec3,
    walking: Scene,
    resting: Scene,
  ) {
    this.furniture = belongings.own(new Belongings(belongings.uniforms));
    this.cards = belongings.own(new Belongings(belongings.uniforms));
    const inBoth = (shader: (resting: boolean) => ShaderPair, options: ShaderMaterialParameters) =>
      [walking, resting].map(scene =>
        addMesh(scene, belongings.material(shader(scene === resting), options)),
      );
    this.meshes = {
      bodies: [
        addMesh(walking, belongings.material(byVertex)),
        addMesh(resting, belongings.material(surfaceShader(building.setting, 'loose'), BOTH_SIDES)),
      ],
      washes: inBoth(() => washes, LAID_OVER),
      glows: inBoth(() => glows, SCREENED),
      // Photos come last, so that no haze or halo tints them.
      prints: inBoth(prints, LAID_OVER),
      orbs: inBoth(orbs, { ...LAID_OVER, depthWrite: true }),
    };
    belongings.own({ dispose: () => this.sheets.forEach(sheet => sheet.texture.dispose()) });
  }

  get allMeshes(): Mesh[] {
    return Object.values(this.meshes).flat();
  }

  get textures(): Texture[] {
    return [...this.sheets.values()].map(({ texture }) => texture);
  }

  furnish(furnishing: Furnishing): void {
    const { furniture, building } = this;
    const { kit } = (this.furnishing = furnishing);
    furniture.dispose();
    this.bodies = new KitGeometry(
      furniture,
      kit,
      lightVertices(kit, building.lightmap, building.setting.daylight),
      cutIntoPieces(kit, new Map(), false),
    );
    this.meshes.bodies[0].geometry = this.bodies.passes[BY_VERTEX];
    this.meshes.bodies[1].geometry = this.bodies.whole(() => true);
    this.use('washes', washQuads(furnishing.washes).toGeometry(furniture));
    this.use('glows', glowQuads(building, furnishing.orbs, this.orbGlow).toGeometry(furniture));
    this.lettered = [
      ...furnishing.labels.map(label => ({ corners: label.corners, item: labelItem(label) })),
      ...furnishing.marks.map(mark => ({ corners: mark.corners, item: markItem(mark) })),
    ];
    this.paint('lettering', [
      ...new Map(this.lettered.map(({ item }) => [item.key, item])).values(),
    ]);
  }

  paint(name: SheetName, items: SheetItem[]): void {
    this.sheets.get(name)?.texture.dispose();
    const sheet = paintSheet(items);
    this.sheets.set(name, sheet);
    this.belongings.set({ [`${name}Sheet`]: sheet.texture });
    this.layCards();
  }

  chooseFor(lens: Lens, focal: number): void {
    this.bodies?.chooseFor(lens, focal);
  }

  private use(name: keyof Display['meshes'], geometry: BufferGeometry): void {
    for (const mesh of this.meshes[name]) mesh.geometry = geometry;
  }

  private find(key: string, ...names: SheetName[]): { cell: number[]; sheet: number } {
    for (const name of names) {
      const cell = this.sheets.get(name)?.cells.get(key);
      if (cell) return { cell, sheet: SHEETS[name] };
    }
    return { cell: NO_CELL, sheet: SHEETS.blank };
  }

  private layCards(): void {
    if (!this.furnishing) return;
    const [printQuads, orbQuads] = [new Quads(), new Quads()];
    for (const { exhibit, corners, spread } of this.furnishing.prints) {
      const { cell, sheet } = this.find(exhibit.picture, 'sharp', 'wall');
      printQuads.add(corners, { cell, look: [sheet, Number(spread)] });
    }
    for (const { corners, item } of this.lettered) {
      const { cell, sheet } = this.find(item.key, 'lettering');
      printQuads.add(corners, { cell, look: [sheet, 0] });
    }
    for (const { exhibit, centre, radius } of this.furnishing.orbs) {
      const { cell, sheet } = this.find(exhibit.picture, 'sharp', 'wall');
      orbQuads.add([centre, centre, centre, centre], {
        cell,
        look: [sheet, radius, exhibit.width / exhibit.height],
      });
    }
    this.cards.dispose();
    this.use('prints', printQuads.toGeometry(this.cards));
    this.use('orbs', orbQuads.toGeometry(this.cards));
  }
}
