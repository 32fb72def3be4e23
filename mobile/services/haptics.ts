import * as Haptics from 'expo-haptics';

export function feelSuccess(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function feelTick(): void {
  void Haptics.selectionAsync();
}
