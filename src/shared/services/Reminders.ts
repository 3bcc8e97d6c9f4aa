/** Plain text. `body` may have several lines. */
export interface ReminderContent {
  title: string;
  body: string;
}

export type ReminderStatus = 'none' | 'scheduled' | 'displayed' | 'denied';

/** The app's single local notification. Calls take effect in call order. */
export interface Reminders {
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  getStatus(): Promise<ReminderStatus>;
  /** Replaces the reminder. It displays at once unless `time` is in the future. */
  scheduleReminder(content: ReminderContent, time: Date): Promise<void>;
  /** Changes the text of the displayed reminder without alerting again. */
  updateDisplayedReminder(content: ReminderContent): Promise<void>;
  cancelReminder(): Promise<void>;
  /** Also reports a press that launched the app. Returns the unsubscribe function. */
  subscribeToPress(listener: () => void): () => void;
}
