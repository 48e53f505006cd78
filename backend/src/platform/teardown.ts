/** Undoes what has been started, last first. A step that fails does not hold up the rest. */
export class Teardown {
  private readonly steps: (() => unknown)[] = [];

  constructor(private readonly onFailure: (error: unknown) => void) {}

  add(step: () => unknown): void {
    this.steps.push(step);
  }

  async run(): Promise<void> {
    for (const step of this.steps.splice(0).reverse()) {
      await Promise.resolve().then(step).catch(this.onFailure);
    }
  }
}
