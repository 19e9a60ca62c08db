import type { QueueHold } from '../../lib/downloads/queue';
import type { ServiceContext } from '../context';
import type { QueueRunner } from './queueRunner';

/**
 * Lets the queue run, except off Wi-Fi when the preference requires it, and from the end of the
 * background time until the next foreground. Resolves to the function that stops the queue.
 */
export async function startQueueHold(
  { adapters, events, preferences }: ServiceContext,
  runner: QueueRunner,
): Promise<() => void> {
  const { downloadActivity, lifecycle, network } = adapters;
  let networkType = await network.getNetworkType();
  let isSuspended = false;

  function getHold(): QueueHold | null {
    if (isSuspended) return 'suspended';
    return preferences.getPreferences().downloadsOnWifiOnly && networkType !== 'wifi'
      ? 'wifiRequired'
      : null;
  }

  function updateHold(): void {
    const hold = getHold();
    if (hold !== runner.queue.hold) void runner.dispatch({ type: 'holdChanged', hold });
  }

  const unsubscribers = [
    network.subscribe((type) => {
      networkType = type;
      updateHold();
    }),
    lifecycle.subscribe((isInForeground) => {
      if (isInForeground) isSuspended = false;
      updateHold();
    }),
    downloadActivity.subscribe((event) => {
      if (event === 'backgroundTimeExpired' && !lifecycle.isInForeground()) isSuspended = true;
      updateHold();
    }),
    () => events.off('preferencesChanged', updateHold),
  ];
  events.on('preferencesChanged', updateHold);
  updateHold();

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    void runner.dispatch({ type: 'holdChanged', hold: 'stopped' });
  };
}
