/** A running clock that can be moved. */
export class AdjustableClock {
  private offsetMs = 0;

  readonly getTime = (): Date => new Date(Date.now() + this.offsetMs);

  setTime(time: Date | string): void {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  resetTime(): void {
    this.offsetMs = 0;
  }
}
