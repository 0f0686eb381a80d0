import type { Plan } from '../space/plan';
import type { Stay } from './stay';

/** Readies a stay in short steps, between which the visitor walks on in the space before it. */
export class Approach {
  isUploading = false;
  private stay: Stay | null = null;
  private readonly readying: Generator<void, void>;
  private readonly uploading: Generator<void, void>;

  constructor(readonly plan: Plan, begin: Generator<void, Stay>) {
    this.readying = this.ready(begin);
    this.uploading = this.upload();
  }

  /** Work for the processor alone, which can be done long before. False when none is left. */
  stepAhead(): boolean {
    return !this.readying.next().done;
  }

  /** The same, and then the way onto the GPU. */
  step(): boolean {
    return !this.uploading.next().done;
  }

  /** Does at once what it must, and hands the stay over. */
  finish(): Stay {
    while (!this.stay) this.stepAhead();
    return this.stay;
  }

  abandon(): void {
    this.stay?.dispose();
  }

  private *ready(begin: Generator<void, Stay>): Generator<void, void> {
    this.stay = yield* begin;
    yield;
    yield* this.stay.ready();
  }

  private *upload(): Generator<void, void> {
    yield* this.readying;
    this.isUploading = true;
    yield* this.finish().upload();
  }
}
