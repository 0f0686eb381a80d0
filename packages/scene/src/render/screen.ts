import {
  LinearSRGBColorSpace,
  PerspectiveCamera,
  Scene,
  WebGLRenderer,
  WebGLRenderTarget,
} from 'three';

import type { Size } from '../kit/chart';
import { addMesh, Belongings, floats } from './gpu';
import type { Lens } from './lens';
import { copy } from './shaders/walking';
import type { Stage } from './stage';

const NEAR = 0.12;
const FAR = 70;
const MAX_WALKING_DENSITY = 2;
const MAX_RESTING_PIXELS = 6e6;
const FILL = 'position:absolute;inset:0;width:100%;height:100%';

/** The canvas, and the two ways of drawing a stage on it. */
export class Screen {
  readonly renderer: WebGLRenderer;
  readonly canvas = document.createElement('canvas');
  /** Holds the last picture while it dissolves into the next. */
  private readonly afterimage = document.createElement('canvas');
  private readonly camera = new PerspectiveCamera();
  private readonly belongings = new Belongings({ frame: { value: null } });
  private readonly copier = new Scene();
  private dissolving: Animation | null = null;

  constructor(private readonly container: HTMLElement) {
    this.renderer = new WebGLRenderer({ canvas: this.canvas, powerPreference: 'low-power' });
    // The shaders encode their own output.
    this.renderer.outputColorSpace = LinearSRGBColorSpace;
    this.renderer.sortObjects = false;
    this.renderer.debug.checkShaderErrors = import.meta.env.DEV;
    this.canvas.style.cssText = `${FILL};touch-action:none`;
    this.afterimage.style.cssText = `${FILL};pointer-events:none;display:none`;
    container.append(this.canvas, this.afterimage);
    const triangle = this.belongings.geometry(
      { position: floats([-1, -1, 0, 3, -1, 0, -1, 3, 0], 3) },
      [0, 1, 2],
    );
    addMesh(this.copier, this.belongings.material(copy, { depthTest: false }), triangle);
  }

  /** In CSS pixels. A hidden scene has no size, and is treated as it last was. */
  size: Size = { width: 1, height: 1 };

  measure(): boolean {
    const { clientWidth: width, clientHeight: height } = this.container;
    const changed =
      width > 0 && height > 0 && (width !== this.size.width || height !== this.size.height);
    if (changed) this.size = { width, height };
    return changed;
  }

  get restingDensity(): number {
    return Math.min(
      devicePixelRatio,
      Math.sqrt(MAX_RESTING_PIXELS / this.size.width / this.size.height),
    );
  }

  drawWalking(stage: Stage, lens: Lens, scale = 1): void {
    this.aim(lens, Math.min(this.restingDensity, MAX_WALKING_DENSITY) * scale);
    stage.chooseFor(lens, this.canvas.height / 2 / lens.halfHeight);
    stage.render(stage.walking, this.camera);
  }

  /** All the geometry through the full shader, multisampled in buffers that are freed at once. */
  drawResting(stage: Stage, lens: Lens): void {
    const { renderer, canvas } = this;
    this.aim(lens, this.restingDensity);
    const target = new WebGLRenderTarget(canvas.width, canvas.height, {
      samples: this.restingDensity < 2 ? 4 : 2,
      resolveDepthBuffer: false,
    });
    renderer.setRenderTarget(target);
    stage.render(stage.resting, this.camera);
    renderer.setRenderTarget(null);
    this.belongings.set({ frame: target.texture });
    renderer.render(this.copier, this.camera);
    target.dispose();
  }

  /** Fades what was drawn in this task into whatever is drawn next. */
  dissolve(ms: number): void {
    const { afterimage, canvas } = this;
    this.endDissolve();
    Object.assign(afterimage, { width: canvas.width, height: canvas.height })
      .getContext('2d')
      ?.drawImage(canvas, 0, 0);
    afterimage.style.display = 'block';
    this.dissolving = afterimage.animate(
      { opacity: [1, 0] },
      { duration: ms, easing: 'ease-in-out', fill: 'forwards' },
    );
    this.dissolving.onfinish = () => this.endDissolve();
  }

  endDissolve(): void {
    if (!this.dissolving) return;
    this.dissolving.cancel();
    this.dissolving = null;
    this.afterimage.style.display = 'none';
    this.afterimage.width = 0;
  }

  dispose(): void {
    this.endDissolve();
    this.belongings.dispose();
    this.renderer.dispose();
    // Browsers allow few contexts, and are slow to collect them.
    if (!this.renderer.getContext().isContextLost()) this.renderer.forceContextLoss();
    this.canvas.remove();
    this.afterimage.remove();
  }

  private aim(lens: Lens, density: number): void {
    const { camera, canvas } = this;
    const { width, height } = this.size;
    if (
      canvas.width !== Math.floor(width * density) ||
      canvas.height !== Math.floor(height * density)
    )
      this.renderer.setDrawingBufferSize(width, height, density);
    // An eye exactly in the plane of a wall, as round numbers put it, can smear a triangle across the view.
    camera.position.fromArray(lens.eye).addScalar(0.0007);
    camera.rotation.y = lens.pose.yaw;
    camera.projectionMatrix.makePerspective(
      -lens.halfWidth * NEAR,
      lens.halfWidth * NEAR,
      lens.top * NEAR,
      lens.bottom * NEAR,
      NEAR,
      FAR,
    );
  }
}
