import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import type { DownloadActivityContent } from '../downloadActivity';
import { createDownloadActivity } from './downloadActivity';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const nativeModules = {
    BackgroundTransfer: Object.assign(new expo.EventEmitter(), {
      startExecution: jest.fn(),
      updateContent: jest.fn(),
      stopExecution: jest.fn(),
    }),
    ExpoLiveActivity: {
      startActivity: jest.fn(),
      updateActivity: jest.fn(),
      stopActivity: jest.fn(),
    },
  };
  const getModule = (name) => nativeModules[name];
  return { ...expo, requireNativeModule: getModule, requireOptionalNativeModule: getModule };
});

const transferModule = requireNativeModule('BackgroundTransfer');
const activityModule = requireNativeModule('ExpoLiveActivity');

const RUNNING: DownloadActivityContent = {
  phase: 'transferring',
  title: 'Film',
  subtitle: '25%',
  progressRatio: 0.25,
};
const ADVANCED: DownloadActivityContent = { ...RUNNING, subtitle: '50%', progressRatio: 0.5 };
const SUSPENDED: DownloadActivityContent = { ...ADVANCED, phase: 'suspended', subtitle: 'Paused' };

function expireBackgroundTime() {
  AppState.currentState = 'background';
  transferModule.emit('onTransferEvent', { type: 'backgroundTimeExpired' });
}

beforeEach(async () => {
  jest.restoreAllMocks();
  for (const nativeFunction of [
    ...Object.values(transferModule),
    ...Object.values(activityModule),
  ]) {
    if (jest.isMockFunction(nativeFunction)) nativeFunction.mockReset();
  }
  transferModule.removeAllListeners('onTransferEvent');
  activityModule.startActivity.mockReturnValue('activity-1');
  AppState.currentState = 'active';
  await AsyncStorage.clear();
});

describe('on iOS with a background task', () => {
  beforeEach(() => transferModule.startExecution.mockResolvedValue('backgroundTask'));

  it('starts one Live Activity and then updates it', async () => {
    const activity = createDownloadActivity();
    await Promise.all([activity.showContent(RUNNING), activity.showContent(ADVANCED)]);
    expect(activityModule.startActivity).toHaveBeenCalledTimes(1);
    expect(activityModule.updateActivity).toHaveBeenCalledWith(
      'activity-1',
      expect.objectContaining({ subtitle: '50%', progressBar: { progress: 0.5 } }),
    );
  });

  it('shows the pause after an expiry, without asking for more background time', async () => {
    const activity = createDownloadActivity();
    await activity.showContent(RUNNING);
    expireBackgroundTime();
    await activity.showContent(SUSPENDED);
    expect(activityModule.updateActivity).toHaveBeenCalledWith(
      'activity-1',
      expect.objectContaining({ subtitle: 'Paused' }),
    );
    expect(transferModule.startExecution).toHaveBeenCalledTimes(1);
  });

  it('asks for background time again on foreground, with the same Live Activity', async () => {
    const activity = createDownloadActivity();
    await activity.showContent(RUNNING);
    expireBackgroundTime();
    AppState.currentState = 'active';
    await activity.showContent(ADVANCED);
    expect(transferModule.startExecution).toHaveBeenCalledTimes(2);
    expect(activityModule.startActivity).toHaveBeenCalledTimes(1);
  });

  it('keeps its background time when Live Activities are switched off', async () => {
    activityModule.startActivity.mockImplementation(() => {
      throw new Error('LiveActivitiesNotEnabledException');
    });
    const activity = createDownloadActivity();
    await activity.showContent(RUNNING);
    await activity.showContent(ADVANCED);
    expect(activityModule.startActivity).toHaveBeenCalledTimes(1);
    expect(transferModule.stopExecution).not.toHaveBeenCalled();
  });

  it('ends the Live Activity that a killed process left behind', async () => {
    await createDownloadActivity().showContent(RUNNING);
    await createDownloadActivity().dismiss();
    expect(activityModule.stopActivity).toHaveBeenCalledWith('activity-1', expect.anything());
  });

  it('stops only after a pending start', async () => {
    const activity = createDownloadActivity();
    await Promise.all([activity.showContent(RUNNING), activity.dismiss()]);
    expect(activityModule.stopActivity).toHaveBeenCalledTimes(1);
    expect(transferModule.stopExecution).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS with a continued-processing task', () => {
  beforeEach(() => transferModule.startExecution.mockResolvedValue('continuedProcessing'));

  it('reports progress to the task and starts no Live Activity', async () => {
    const activity = createDownloadActivity();
    await activity.showContent(RUNNING);
    await activity.showContent(ADVANCED);
    expect(transferModule.updateContent).toHaveBeenCalledWith(
      expect.objectContaining({ progressRatio: 0.5 }),
    );
    expect(activityModule.startActivity).not.toHaveBeenCalled();
  });

  it('ends the Live Activity of an earlier background task', async () => {
    transferModule.startExecution.mockResolvedValueOnce('backgroundTask');
    const activity = createDownloadActivity();
    await activity.showContent(RUNNING);
    expireBackgroundTime();
    AppState.currentState = 'active';
    await activity.showContent(ADVANCED);
    expect(activityModule.stopActivity).toHaveBeenCalledWith('activity-1', expect.anything());
  });
});

describe('on Android', () => {
  let requestPermission: jest.SpyInstance;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
    requestPermission = jest
      .spyOn(PermissionsAndroid, 'request')
      .mockReturnValue(new Promise(() => undefined));
    transferModule.startExecution.mockResolvedValue('foregroundService');
  });

  it('runs the service without waiting for the notification permission, which it requests once', async () => {
    const activity = createDownloadActivity();
    await activity.showContent(RUNNING);
    await activity.dismiss();
    await activity.showContent(RUNNING);
    expect(transferModule.startExecution).toHaveBeenCalledTimes(2);
    expect(requestPermission.mock.calls).toEqual([['android.permission.POST_NOTIFICATIONS']]);
  });

  it('starts no service from the background', async () => {
    AppState.currentState = 'background';
    await createDownloadActivity().showContent(RUNNING);
    expect(transferModule.startExecution).not.toHaveBeenCalled();
  });

  it('tries again after the system has refused a start', async () => {
    transferModule.startExecution.mockRejectedValueOnce(
      new Error('ForegroundServiceStartNotAllowedException'),
    );
    const activity = createDownloadActivity();
    await expect(activity.showContent(RUNNING)).rejects.toThrow();
    await activity.showContent(ADVANCED);
    expect(transferModule.startExecution).toHaveBeenCalledTimes(2);
  });

  it('tells the service when the queue is only waiting', async () => {
    const activity = createDownloadActivity();
    await activity.showContent(RUNNING);
    await activity.showContent({ ...RUNNING, phase: 'waiting' });
    expect(transferModule.updateContent).toHaveBeenCalledWith(
      expect.objectContaining({ isTransferring: false }),
    );
  });

  it('forwards the buttons of the notification until the listener is removed', () => {
    const listener = jest.fn();
    const unsubscribe = createDownloadActivity().subscribe(listener);
    transferModule.emit('onTransferEvent', { type: 'pauseRequested' });
    unsubscribe();
    transferModule.emit('onTransferEvent', { type: 'cancelRequested' });
    expect(listener.mock.calls).toEqual([['pauseRequested']]);
  });
});
