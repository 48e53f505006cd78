import { type VideoFailure, videoFailureMessages } from '@microdrama/contract';

/** The file itself is at fault, so another try would end the same way. */
export class UnusableVideo extends Error {
  override readonly name = 'UnusableVideo';

  constructor(
    readonly failure: VideoFailure,
    options?: ErrorOptions,
  ) {
    super(videoFailureMessages[failure], options);
  }
}
