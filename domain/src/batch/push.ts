export interface PushMessage {
  title: string;
  body: string;
  /** The name under which the phone's settings list this kind of notification. */
  channel: string;
}

/** Notifications about batches. Each batch has at most one, and a later one replaces it. */
export interface Push {
  /** Asks the first time, and after that repeats the answer. */
  requestPermission(): Promise<boolean>;
  /** Shown at a moment even if the app is closed by then. */
  scheduleLocal(batchId: string, message: PushMessage, at: number): Promise<void>;
  /** Called when the running app sees a batch become ready. */
  onReady(batchId: string, message: PushMessage): Promise<void>;
  /** Withdraws one batch's notification, shown or scheduled, or else all. */
  cancel(batchId?: string): Promise<void>;
  /** Reports taps while the app is on screen. Returns how to stop. */
  onOpened(listener: (batchId: string) => void): () => void;
}
