export interface DownloadActivityContent {
  /** `suspended`: the system has withdrawn background time, so nothing runs until foreground. */
  phase: 'transferring' | 'waiting' | 'suspended';
  title: string;
  subtitle: string;
  /** The progress of the whole queue, from 0 to 1. */
  progressRatio: number;
}

export type DownloadActivityEvent =
  /** The user pressed a button on the notification. */
  | 'pauseRequested'
  | 'cancelRequested'
  /** The system is about to stop the app's background execution. */
  | 'backgroundTimeExpired';

/**
 * Keeps the app running while the queue has work, and shows its progress outside the app.
 * A rejection means that the system refused; the downloads themselves continue.
 */
export interface DownloadActivity {
  /** Starts the one activity for the queue, or updates it. */
  showContent(content: DownloadActivityContent): Promise<void>;
  /** Also removes an activity that a killed process left behind. */
  dismiss(): Promise<void>;
  subscribe(listener: (event: DownloadActivityEvent) => void): () => void;
}
