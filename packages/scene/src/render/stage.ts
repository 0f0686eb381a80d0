import {
  Camera,
  Color,
  CubeCamera,
  LinearMipmapNearestFilter,
  LinearSRGBColorSpace,
  Matrix4,
  Scene,
  WebGLCubeRenderTarget,
  WebGLRenderTarget,
  type Mesh,
  type Texture,
  type WebGLRenderer,
} from 'three';

import type { Chart } from '../kit/chart';
import type { FormStyle } from '../kit/design';
import { mix, ORIGIN, scaled, sub, type Vec3 } from '../kit/maths';
import { hazeColour, mistQuads, mistReach } from './air';
import { ATLAS_MIP_LEVELS } from './atlas';
import { Display } from './display';
import { addMesh, Belongings, BOTH_SIDES, floats, LAID_OVER, type Uniforms } from './gpu';
import { KitGeometry } from './kit-geometry';
import type { Lens } from './lens';
import { AS_MIRROR, BY_ATLAS } from './pieces';
import { makePlates, type Plates } from './plates';
import type { PreparedBuilding } from './prepared';
import { surfaceShader, type SurfaceKind } from './shaders/surface';
import { asMirror, byAtlas, byVertex, mist, outdoors } from './shaders/walking';
import { byteTexture, viewTexture } from './textures';

const REFLECTION_SIDE = 256;
const REFLECTION_HEIGHT = 1.8;
const ATLAS_STRIPS = 16;
const ENDLESS = 1000;

function initialUniforms(
  { setting, bounds, bays, kit }: PreparedBuilding,
  forms: FormStyle | null,
): Uniforms {
  const { sun, exposure, haze } = setting.daylight;
  // A vault is lower on average than at its crown.
  const top: Vec3 = [bounds.max[0], bounds.max[1] * 0.85, bounds.max[2]];
  const boxCentre = mix(bounds.min, top, 0.5);
  const [reachX, reachY, reachZ] = scaled(sub(top, bounds.min), 0.5);
  const drum =
    kit.drum && !bays
      ? [kit.drum.centre[0], kit.drum.centre[2], kit.drum.radius ** 2, kit.drum.height]
      : [0, 0, 0, 0];
  const values = {
    viewProjection: new Matrix4(),
    exposure,
    haze,
    sunDirection: sun.direction,
    sunColour: sun.colour,
    viewRepeats: setting.view.repeats,
    bayLength: bays?.length ?? 0,
    boxCentre,
    boxReach: [reachX, reachY, bays ? ENDLESS : reachZ],
    reflectionEye: [boxCentre[0], REFLECTION_HEIGHT, bays?.sharedCentreZ ?? boxCentre[2]],
    reflectionPeriod: bays?.length ?? ENDLESS,
    drum,
    lampColour: forms?.lampColour ?? ORIGIN,
    orbGlow: forms?.orbGlow ?? ORIGIN,
    stencilBounds: [0, 0, 1, 1],
  };
  const textures =
    'atlasMap viewMap lightMap noiseMap stencilMap reflectionMap wallSheet sharpSheet letteringSheet'.split(
      ' ',
    );
  return Object.fromEntries(
    [...Object.entries(values), ...textures.map(name => [name, null])].map(([name, value]) => [
      name,
      { value },
    ]),
  );
}

function surfaceKind({ context }: Chart): SurfaceKind {
  return context.probe || context.foliage ? 'loose' : context.layer === 'floor' ? 'floor' : 'walls';
}

/** One space on the GPU, as two scenes over one set of vertices: a cheap one for walking and a full one for rest. */
export class Stage {
  readonly walking = new Scene();
  readonly resting = new Scene();
  readonly display: Display;
  /** The part of polishing that needs no GPU. */
  readonly platemaking = this.makePlates();
  private plates: Plates | null = null;
  private readonly belongings: Belongings;
  private readonly geometry: KitGeometry;
  private readonly passes: Mesh[];
  private readonly draft: Texture;
  /** The cube is captured from where the centrepiece stands. */
  private readonly unreflected: Mesh[];

  constructor(
    private readonly renderer: WebGLRenderer,
    private readonly building: PreparedBuilding,
    forms: FormStyle | null,
    misty: boolean,
  ) {
    const { kit, setting, lightmap } = building;
    const belongings = (this.belongings = new Belongings(initialUniforms(building, forms)));
    this.draft = belongings.own(byteTexture(building.draft, lightmap));
    belongings.set({ atlasMap: this.draft, viewMap: belongings.own(viewTexture(setting.view)) });
    this.geometry = new KitGeometry(belongings, kit, building.vertexLight, building.pieces, {
      lightUvs: building.lightUvs,
      sight: misty ? mistReach(building) : Infinity,
    });

    // The floor is matt until there is something to reflect.
    this.passes = [byVertex, byAtlas, byAtlas].map((shader, pass) =>
      addMesh(this.walking, belongings.material(shader), this.geometry.passes[pass]),
    );
    const addResting = (kind: SurfaceKind, wanted: (chart: Chart) => boolean) =>
      addMesh(
        this.resting,
        belongings.material(surfaceShader(setting, kind), kind === 'loose' ? BOTH_SIDES : {}),
        this.geometry.whole(chart => surfaceKind(chart) === kind && wanted(chart)),
      );
    this.unreflected = [
      addResting('loose', () => true),
      addResting('walls', chart => chart.context.layer === 'centrepiece'),
    ];
    addResting('walls', chart => chart.context.layer !== 'centrepiece');
    addResting('floor', () => true);
    this.display = new Display(
      belongings,
      building,
      forms?.orbGlow ?? ORIGIN,
      this.walking,
      this.resting,
    );
    this.unreflected.push(...this.display.allMeshes);

    const fans: number[] = [];
    kit.openings.reduce((first, { length }) => {
      for (let corner = 2; corner < length; corner++)
        fans.push(first, first + corner - 1, first + corner);
      return first + length;
    }, 0);
    const view = belongings.geometry({ position: floats(kit.openings.flat(2), 3) }, fans);
    for (const scene of [this.walking, this.resting]) {
      addMesh(scene, belongings.material(outdoors, { ...BOTH_SIDES, depthWrite: false }), view);
      if (misty)
        this.unreflected.push(
          addMesh(
            scene,
            belongings.material(mist, { ...LAID_OVER, ...BOTH_SIDES }),
            mistQuads(building).toGeometry(belongings),
          ),
        );
      // This shows where a tiny piece was left out.
      scene.background = new Color().setRGB(...hazeColour(building, 0.12), LinearSRGBColorSpace);
    }
  }

  /** `focal` is pixels a metre, at one metre. */
  chooseFor(lens: Lens, focal: number): void {
    this.geometry.chooseFor(lens, focal);
    this.display.chooseFor(lens, focal);
  }

  render(scene: Scene, camera: Camera): void {
    camera.updateMatrixWorld();
    this.belongings.uniforms.viewProjection.value.multiplyMatrices(
      camera.projectionMatrix,
      camera.matrixWorldInverse,
    );
    this.renderer.render(scene, camera);
  }

  /** Compiles while the last stage is alive, so that the shaders they share need not be made again. */
  *upload(): Generator<void, void> {
    for (const texture of [
      this.draft,
      this.belongings.uniforms.viewMap.value,
      ...this.display.textures,
    ]) {
      this.renderer.initTexture(texture);
      yield;
    }
    for (const scene of [this.walking, this.resting, this.plates?.page ?? []].flat())
      this.renderer.compile(scene, new Camera());
    yield;
  }

  /** Takes the space from its draft to its full look in small steps, between which the visitor may walk. */
  *polish(): Generator<void, void> {
    const { belongings, building } = this;
    yield* this.platemaking;
    if (this.plates) yield* this.printAtlas(this.plates);
    this.plates = null;
    yield* this.captureReflection();
    this.passes[AS_MIRROR].material = building.setting.polishedFloor
      ? belongings.material(asMirror)
      : this.passes[BY_ATLAS].material;
  }

  dispose(): void {
    this.belongings.dispose();
  }

  private *makePlates(): Generator<void, void> {
    this.plates = yield* makePlates(this.building, this.belongings);
  }

  private *printAtlas({ atlas, page, press }: Plates): Generator<void, void> {
    const { renderer, belongings } = this;
    const target = belongings.own(
      new WebGLRenderTarget(atlas.width, atlas.height, {
        depthBuffer: false,
        generateMipmaps: true,
        minFilter: LinearMipmapNearestFilter,
      }),
    );
    renderer.initRenderTarget(target);
    // three has no setting for the last mip level.
    const gl = renderer.getContext() as WebGL2RenderingContext;
    renderer.state.bindTexture(
      gl.TEXTURE_2D,
      (renderer.properties.get(target.texture) as { __webglTexture: WebGLTexture }).__webglTexture,
    );
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MAX_LEVEL, ATLAS_MIP_LEVELS);
    const stripHeight = Math.ceil(atlas.height / ATLAS_STRIPS);
    target.scissorTest = true;
    // One strip more, which is empty, makes the mipmaps.
    for (let strip = 0; strip <= ATLAS_STRIPS; strip++) {
      yield;
      target.scissor.set(0, strip * stripHeight, atlas.width, stripHeight);
      target.texture.generateMipmaps = strip === ATLAS_STRIPS;
      this.renderInto(target, 0, page, new Camera());
    }
    press.dispose();
    this.draft.dispose();
    belongings.set({ atlasMap: target.texture });
    this.geometry.useAtlas(atlas.uvs);
  }

  private *captureReflection(): Generator<void, void> {
    const target = this.belongings.own(
      new WebGLCubeRenderTarget(REFLECTION_SIDE, {
        generateMipmaps: true,
        minFilter: LinearMipmapNearestFilter,
      }),
    );
    const eye = new CubeCamera(0.15, 70, target);
    eye.position.fromArray(this.belongings.uniforms.reflectionEye.value);
    eye.coordinateSystem = this.renderer.coordinateSystem;
    eye.updateCoordinateSystem();
    eye.updateMatrixWorld();
    for (const [face, camera] of eye.children.entries()) {
      yield;
      for (const mesh of this.unreflected) mesh.visible = false;
      this.renderInto(target, face, this.resting, camera as Camera);
      for (const mesh of this.unreflected) mesh.visible = true;
    }
    this.belongings.set({ reflectionMap: target.texture });
  }

  private renderInto(target: WebGLRenderTarget, face: number, scene: Scene, camera: Camera): void {
    this.renderer.setRenderTarget(target, face);
    this.render(scene, camera);
    this.renderer.setRenderTarget(null);
  }
}
