import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const haptics = {
  notifySuccess() {
    return notificationAsync(NotificationFeedbackType.Success);
  },
};
