/** Something that the operator can put right. Its message is printed alone, on one line. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}
