import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

export function playHapticTick(): void {
  // On Android, 'selection' drives the vibrator directly; 'clockTick' is the system's view haptic.
  trigger(Platform.OS === 'android' ? 'clockTick' : 'selection');
}
