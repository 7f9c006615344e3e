import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type ModalProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../lib/theme/theme';
import { MaxFontScaleContext } from './AppText';

interface ModalLayerProps extends Pick<ModalProps, 'visible' | 'onShow' | 'onDismiss'> {
  label: string;
  /** Called for Android's back button. */
  onRequestClose(): void;
  onScrimPress(): void;
  children: ReactNode;
}

/** The scrim and the native window behind a dialog or a sheet. */
export function ModalLayer({
  label,
  onScrimPress,
  children,
  ...modalProps
}: ModalLayerProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      {...modalProps}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onScrimPress}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <MaxFontScaleContext value={undefined}>{children}</MaxFontScaleContext>
    </Modal>
  );
}
