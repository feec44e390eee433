const DURATION_MS = 150;

/** The first frame already moves, so an animation that is redirected in every frame still advances. */
const FIRST_FRAME_MS = 16;

/** Moves a line from startTopPx to endTopPx, easing out. */
export class ScrollAnimation {
  constructor(
    private readonly startTopPx: number,
    readonly endTopPx: number,
    private readonly startTimeMs: number,
  ) {}

  isFinished(timeMs: number): boolean {
    return this.getProgress(timeMs) === 1;
  }

  getTopPx(timeMs: number): number {
    return this.endTopPx + (this.startTopPx - this.endTopPx) * (1 - this.getProgress(timeMs)) ** 3;
  }

  private getProgress(timeMs: number): number {
    return Math.min(1, (timeMs - this.startTimeMs + FIRST_FRAME_MS) / DURATION_MS);
  }
}
