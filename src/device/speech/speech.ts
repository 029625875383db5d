export interface Speech {
  /** Says Japanese text in place of whatever is being said. A rate of 1 is normal speed. */
  speak(text: string, rate: number): Promise<'speaking' | 'no-voice'>;
  stop(): Promise<void>;
  /** Where this platform installs a Japanese voice, as one sentence. */
  voiceInstructions: string;
  /** Null where the platform has no installer that an app can open. */
  openVoiceInstaller: (() => Promise<void>) | null;
}
