/** A timer of which at most one is pending. */
export class Alarm {
  private timer: ReturnType<typeof setTimeout> | undefined;

  get pending(): boolean {
    return this.timer !== undefined;
  }

  set(delayMs: number, ring: () => void): void {
    this.clear();
    this.timer = setTimeout(() => {
      this.timer = undefined;
      ring();
    }, delayMs);
  }

  clear(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
