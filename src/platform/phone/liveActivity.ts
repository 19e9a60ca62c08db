import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  startActivity,
  stopActivity,
  updateActivity,
  type LiveActivityConfig,
  type LiveActivityState,
} from 'expo-live-activity';
import { AppState } from 'react-native';
import type { DownloadActivityContent } from '../downloadActivity';

/** A Live Activity outlives a killed process, and only its ID can end it. */
const ACTIVITY_ID_KEY = 'downloadActivityId';
/** The name of the image in assets/liveActivity. */
const APP_MARK_NAME = 'mark';

const APPEARANCE: LiveActivityConfig = {
  backgroundColor: '#08080D',
  titleColor: '#F3F4F6',
  subtitleColor: '#B4B4BC',
  progressViewTint: '#FFB454',
  imagePosition: 'left',
  imageSize: { width: 40, height: 40 },
};

/** The queue's Live Activity on the iOS lock screen and in the dynamic island. */
export class LiveActivity {
  private activityId: string | null = null;
  /** Set when activities are switched off or the user has dismissed this one, until `dismiss`. */
  private isUnavailable = false;

  constructor(private readonly deepLinkUrl: string) {}

  async showContent({ title, subtitle, progressRatio }: DownloadActivityContent): Promise<void> {
    if (this.isUnavailable) return;
    const state: LiveActivityState = {
      title,
      subtitle,
      progressBar: { progress: progressRatio },
      imageName: APP_MARK_NAME,
      dynamicIslandImageName: APP_MARK_NAME,
    };
    if (this.activityId === null) return this.startActivity(state);
    try {
      updateActivity(this.activityId, state);
    } catch {
      this.isUnavailable = true;
    }
  }

  async dismiss(): Promise<void> {
    const activityId = this.activityId ?? (await AsyncStorage.getItem(ACTIVITY_ID_KEY));
    this.activityId = null;
    this.isUnavailable = false;
    if (activityId === null) return;
    try {
      stopActivity(activityId, { title: '' });
    } catch {
      // The user or the system has already ended it.
    }
    await AsyncStorage.removeItem(ACTIVITY_ID_KEY);
  }

  private async startActivity(state: LiveActivityState): Promise<void> {
    // Only a foreground app can start one; the content is sent again on foreground.
    if (AppState.currentState !== 'active') return;
    await this.dismiss();
    try {
      this.activityId =
        startActivity(state, { ...APPEARANCE, deepLinkUrl: this.deepLinkUrl }) ?? null;
    } catch {
      this.isUnavailable = true;
    }
    if (this.activityId !== null) await AsyncStorage.setItem(ACTIVITY_ID_KEY, this.activityId);
  }
}
