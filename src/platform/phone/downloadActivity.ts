import { Mutex } from 'async-mutex';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import {
  backgroundTransfer,
  type ExecutionMode,
  type TransferContent,
} from '../../../modules/background-transfer';
import { SUSPENDED_SUBTITLE } from '../../lib/downloads/activityContent';
import type { DownloadActivity, DownloadActivityContent } from '../downloadActivity';
import { LiveActivity } from './liveActivity';

const DEEP_LINK_URL = 'homereel://downloads';
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

function getTransferContent({ phase, ...content }: DownloadActivityContent): TransferContent {
  return {
    ...content,
    isTransferring: phase === 'transferring',
    suspendedSubtitle: SUSPENDED_SUBTITLE,
    deepLinkUrl: DEEP_LINK_URL,
  };
}

export function createDownloadActivity(): DownloadActivity {
  const mutex = new Mutex();
  const liveActivity = Platform.OS === 'ios' ? new LiveActivity(DEEP_LINK_URL) : null;
  /** The mode of the latest start. It outlasts an expiry, when it decides who shows the pause. */
  let mode: ExecutionMode | null = null;
  let isExecuting = false;
  let needsPermission =
    Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL;

  backgroundTransfer.addListener('onTransferEvent', ({ type }) => {
    if (type === 'backgroundTimeExpired') isExecuting = false;
  });

  /** The service runs without the permission, so nothing waits for the answer. */
  function requestNotificationPermission(): void {
    needsPermission = false;
    PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS).catch(
      () => undefined,
    );
  }

  async function startExecution(content: DownloadActivityContent): Promise<void> {
    mode = await backgroundTransfer.startExecution(getTransferContent(content));
    isExecuting = true;
    // The system draws its own activity for this task, and the queue must never have two.
    if (mode === 'continuedProcessing') await liveActivity?.dismiss();
    if (needsPermission) requestNotificationPermission();
  }

  async function showContent(content: DownloadActivityContent): Promise<void> {
    if (isExecuting) await backgroundTransfer.updateContent(getTransferContent(content));
    else if (content.phase !== 'suspended' && AppState.currentState !== 'background')
      await startExecution(content);
    if (mode === 'backgroundTask') await liveActivity?.showContent(content);
  }

  async function dismiss(): Promise<void> {
    mode = null;
    isExecuting = false;
    try {
      // The end of the task may suspend the app, so the activity goes first.
      await liveActivity?.dismiss();
    } finally {
      await backgroundTransfer.stopExecution();
    }
  }

  return {
    showContent: (content) => mutex.runExclusive(() => showContent(content)),
    dismiss: () => mutex.runExclusive(dismiss),
    subscribe(listener) {
      const subscription = backgroundTransfer.addListener('onTransferEvent', ({ type }) =>
        listener(type),
      );
      return () => subscription.remove();
    },
  };
}
