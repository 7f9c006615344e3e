import { AccessibilityInfo } from 'react-native';
import { hideMessage, showMessage, type MessageOptions } from 'react-native-flash-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
/** The action that shows a toast also edits a form or navigates, within this time. */
const GRACE_PERIOD_MS = 500;

let lastShownTimeMs = 0;

interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastMessage extends MessageOptions {
  action?: ToastAction;
}

function presentToast(toast: ToastMessage): void {
  lastShownTimeMs = Date.now();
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

/** Called on each edit and navigation, so that a late Undo cannot discard newer input. */
export function dismissStaleToast(): void {
  const ageMs = Date.now() - lastShownTimeMs;
  if (ageMs > GRACE_PERIOD_MS && ageMs < LONG_DURATION_MS) hideMessage();
}
