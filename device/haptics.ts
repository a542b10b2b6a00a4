import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticKind } from '../src/services/types';

function requestHaptic(kind: HapticKind): Promise<void> {
  // On Android the other calls need the VIBRATE permission.
  if (Platform.OS === 'android') {
    // Confirm does not exist before API level 30.
    const isConfirm = kind === 'success' && Platform.Version >= 30;
    return Haptics.performAndroidHapticsAsync(
      isConfirm ? Haptics.AndroidHaptics.Confirm : Haptics.AndroidHaptics.Virtual_Key,
    );
  }
  return kind === 'success'
    ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
    : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

/** A device without haptics is not an error. */
export function playHaptic(kind: HapticKind): void {
  requestHaptic(kind).catch(() => undefined);
}
