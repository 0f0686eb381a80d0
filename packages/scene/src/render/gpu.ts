import {
  BufferAttribute,
  BufferGeometry,
  CustomBlending,
  DoubleSide,
  GLSL3,
  Mesh,
  OneFactor,
  OneMinusDstColorFactor,
  OneMinusSrcAlphaFactor,
  RawShaderMaterial,
  ZeroFactor,
  type IUniform,
  type Scene,
  type ShaderMaterialParameters,
} from 'three';

import type { Corners } from '../kit/kit';
import type { ShaderPair } from './shaders/common';

export type Uniforms = Record<string, IUniform>;
export type Attributes = Record<string, BufferAttribute>;

export const BOTH_SIDES = { side: DoubleSide, forceSinglePass: true };
const BLENDED = {
  transparent: true,
  depthWrite: false,
  blending: CustomBlending,
  blendSrcAlpha: ZeroFactor,
  blendDstAlpha: OneFactor,
};
export const LAID_OVER = { ...BLENDED, blendSrc: OneFactor, blendDst: OneMinusSrcAlphaFactor };
export const SCREENED = {
  ...BLENDED,
  ...BOTH_SIDES,
  blendSrc: OneMinusDstColorFactor,
  blendDst: OneFactor,
};

export const floats = (values: ArrayLike<number>, size: number): BufferAttribute =>
  new BufferAttribute(new Float32Array(values), size);

/** Owns GPU resources, so that none outlives its space. */
export class Belongings {
  private readonly owned = new Set<{ dispose(): void }>();

  constructor(readonly uniforms: Uniforms) {}

  own<T extends { dispose(): void }>(resource: T): T {
    this.owned.add(resource);
    return resource;
  }

  set(values: Record<string, unknown>): void {
    for (const [name, value] of Object.entries(values)) this.uniforms[name].value = value;
  }

  material(shader: ShaderPair, options?: ShaderMaterialParameters): RawShaderMaterial {
    return this.own(
      new RawShaderMaterial({ ...shader, uniforms: this.uniforms, glslVersion: GLSL3, ...options }),
    );
  }

  geometry(attributes: Attributes, index: BufferAttribute | number[]): BufferGeometry {
    const geometry = this.own(new BufferGeometry().setIndex(index));
    for (const [name, attribute] of Object.entries(attributes))
      geometry.setAttribute(name, attribute);
    return geometry;
  }

  dispose(): void {
    this.owned.forEach(resource => resource.dispose());
    this.owned.clear();
  }
}

/** Meshes are drawn in the order in which they are added, the opaque ones first. */
export function addMesh(
  scene: Scene,
  material: RawShaderMaterial,
  geometry?: BufferGeometry,
): Mesh {
  const mesh = Object.assign(new Mesh(geometry, material), {
    frustumCulled: false,
    matrixAutoUpdate: false,
  });
  scene.add(mesh);
  return mesh;
}

/** Quads whose four vertices share their other attributes. */
export class Quads {
  private readonly values: Record<string, number[]> = { position: [], corner: [] };
  private readonly index: number[] = [];

  add(corners: Corners, shared: Record<string, readonly number[]>): void {
    this.addVaried(corners, () => shared);
  }

  addVaried(
    corners: Corners,
    valuesAt: (corner: number) => Record<string, readonly number[]>,
  ): void {
    const first = this.values.corner.length / 2;
    corners.forEach((position, i) => {
      const values = { position, corner: [i === 1 || i === 2 ? 1 : 0, i >> 1], ...valuesAt(i) };
      for (const [name, numbers] of Object.entries(values))
        (this.values[name] ??= []).push(...numbers);
    });
    this.index.push(first, first + 1, first + 2, first, first + 2, first + 3);
  }

  toGeometry(belongings: Belongings): BufferGeometry {
    const vertices = this.values.corner.length / 2;
    const attributes = Object.entries(this.values).map(([name, numbers]) => [
      name,
      floats(numbers, numbers.length / vertices || 3),
    ]);
    return belongings.geometry(Object.fromEntries(attributes), this.index);
  }
}
