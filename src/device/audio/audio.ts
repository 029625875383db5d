export interface Audio {
  /**
   * Plays a location given by `Files.recording` in place of whatever is playing, mixed with the
   * learner's music. Resolves once it has begun, and rejects if it cannot.
   */
  play(location: string): Promise<void>;
  stop(): void;
}
