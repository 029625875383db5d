export interface Reminder {
  /** By the device's clock. */
  at: number;
  title: string;
  body: string;
}

export interface Reminders {
  /** False in a browser, which cannot schedule notifications. */
  supported: boolean;
  isPermitted(): Promise<boolean>;
  /** Asks the learner, if the system still allows asking. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Replaces all that is scheduled. On Android each, as it fires, replaces the last in the tray. */
  schedule(reminders: Reminder[]): Promise<void>;
  /** Cancels what is scheduled and empties the tray. */
  clear(): Promise<void>;
  /** Hears each tap on a reminder, also the one that launched the app. Returns how to stop. */
  onOpened(listener: () => void): () => void;
}
