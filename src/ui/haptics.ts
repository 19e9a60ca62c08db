import * as Haptics from 'expo-haptics';

// A device without a haptic engine rejects; the action itself has still happened.
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const haptics = {
  signalSelection: (): void => ignoreFailure(Haptics.selectionAsync()),
  signalAction: (): void => ignoreFailure(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  signalSuccess: (): void =>
    ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  signalFailure: (): void =>
    ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
