import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const FEEDBACK = {
  valid: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  danger: NotificationFeedbackType.Error,
};

/** Follows the system's own setting for haptics, and does nothing on a device without them. */
export function buzz(tone: keyof typeof FEEDBACK): void {
  notificationAsync(FEEDBACK[tone]).catch(() => {});
}
