const SCALES = [1, 0.8, 0.64, 0.5, 0.4];
const SAMPLE_FRAMES = 10;
/** Under about 24 frames a second it steps down. It steps up only after keeping up with a 50 Hz screen for a while. */
const SLOW_MS = 42;
const QUICK_MS = 21;
const QUICK_SAMPLES = 12;

/** Lowers the walking resolution on a device that cannot keep up. */
export class Resolution {
  private step = 0;
  private frames: number[] = [];
  private quickSamples = 0;

  get scale(): number {
    return SCALES[this.step];
  }

  /** `ms` is the time between two walking frames. */
  record(ms: number): void {
    if (this.frames.push(ms) < SAMPLE_FRAMES) return;
    const median = this.frames.sort((a, b) => a - b)[SAMPLE_FRAMES >> 1];
    this.frames = [];
    this.quickSamples = median < QUICK_MS ? this.quickSamples + 1 : 0;
    if (median > SLOW_MS) this.step = Math.min(this.step + 1, SCALES.length - 1);
    else if (this.quickSamples >= QUICK_SAMPLES && this.step)
      [this.step, this.quickSamples] = [this.step - 1, 0];
  }
}
