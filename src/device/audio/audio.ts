/** An iPhone's silent switch mutes what plays by itself, but not what the learner asked to hear. */
export type Cue = 'asked' | 'automatic';

export interface Audio {
  /**
   * Plays a location given by `Files.recording` in place of whatever is playing, mixed with the
   * learner's music. Resolves once it has begun, and rejects if it cannot.
   */
  play(location: string, cue: Cue): Promise<void>;
  stop(): void;
}
