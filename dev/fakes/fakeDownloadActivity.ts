import type {
  DownloadActivity,
  DownloadActivityContent,
  DownloadActivityEvent,
} from '../../src/platform/downloadActivity';

interface FakeDownloadActivity extends DownloadActivity {
  /** What the lock screen would show; null when there is no activity. */
  getContent(): DownloadActivityContent | null;
  emitEvent(event: DownloadActivityEvent): void;
}

export function createFakeDownloadActivity(): FakeDownloadActivity {
  const listeners = new Set<(event: DownloadActivityEvent) => void>();
  let currentContent: DownloadActivityContent | null = null;
  return {
    getContent: () => currentContent,
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    async showContent(content) {
      currentContent = content;
    },
    async dismiss() {
      currentContent = null;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
