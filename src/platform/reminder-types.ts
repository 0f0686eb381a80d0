export interface ReminderText {
  /** What the system's settings call this kind of notification. */
  channel: string;
  title: string;
  body: string;
}

/** The device's local notifications. */
export interface Reminders {
  /** Asks the user, where the system still lets it. */
  askLeave(): Promise<void>;
  areAllowed(): Promise<boolean>;
  openSettings(): void;
  /** In place of all earlier ones. */
  schedule(times: readonly number[], text: ReminderText): Promise<void>;
  /** Takes back those to come, and any that is showing. */
  cancel(): Promise<void>;
  /** A tap that came before the listener, such as the one that started the app, is told at once. */
  watchTaps(listener: () => void): () => void;
}
