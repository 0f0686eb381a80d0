import { Scene } from 'three';

import type { Size } from '../kit/chart';
import { layOutAtlas, type PrintMesh } from './atlas';
import { addMesh, Belongings, BOTH_SIDES, floats } from './gpu';
import type { PreparedBuilding } from './prepared';
import { surfaceShader, type SurfaceKind } from './shaders/surface';
import { byteTexture, noiseTexture, sunStencil } from './textures';

/** What the atlas is printed from. */
export interface Plates {
  atlas: Size & { uvs: Float32Array };
  page: Scene;
  /** Owns what is needed no longer once the atlas is printed. */
  press: Belongings;
}

/** It also gives the stage the textures that the full shader reads. Nothing goes to the GPU yet. */
export function* makePlates(
  building: PreparedBuilding,
  stage: Belongings,
): Generator<void, Plates> {
  const { kit, printed, lightmap, setting } = building;
  const stencil = sunStencil(building);
  stage.set({ stencilMap: stage.own(stencil.texture), stencilBounds: stencil.bounds });
  yield;
  stage.set({
    noiseMap: stage.own(noiseTexture()),
    lightMap: stage.own(byteTexture(lightmap.bytes, lightmap)),
  });
  const { walls, floor, ...atlas } = yield* layOutAtlas(kit, printed, lightmap);
  const press = stage.own(new Belongings(stage.uniforms));
  const page = new Scene();
  const addPlate = ({ index, ...values }: PrintMesh, kind: SurfaceKind) => {
    const vertices = values.position.length / 3;
    const attributes = Object.fromEntries(
      Object.entries(values).map(([name, numbers]) => [
        name,
        floats(numbers, numbers.length / vertices),
      ]),
    );
    // The shader outlives the press, since the next space may share it.
    const shader = stage.material(surfaceShader(setting, kind, true), {
      ...BOTH_SIDES,
      depthTest: false,
    });
    addMesh(page, shader, press.geometry(attributes, index));
  };
  addPlate(walls, 'walls');
  addPlate(floor, 'floor');
  yield;
  return { atlas, page, press };
}
