import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

// A phone without a vibration motor must not fail the action that asked for feedback.
function ignoreError() {}

export const haptics = {
  playSelection: () => selectionAsync().catch(ignoreError),
  playImpact: () => impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreError),
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
  playError: () => notificationAsync(NotificationFeedbackType.Error).catch(ignoreError),
};
