import { AccessibilityInfo } from 'react-native';
import { showMessage, type MessageOptions } from 'react-native-flash-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastMessage extends MessageOptions {
  action?: ToastAction;
}

function presentToast(toast: ToastMessage): void {
  showMessage(toast);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showToast(message: string, action?: ToastAction): void {
  presentToast({
    message,
    action,
    type: 'success',
    duration: action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

export function showErrorToast(message: string): void {
  presentToast({ message, type: 'danger', duration: LONG_DURATION_MS });
}
