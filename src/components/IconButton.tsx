import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../lib/theme/theme';
import { MIN_TOUCH_SIZE, radii } from '../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  color?: string;
}

export function IconButton({ icon, color, style, ...touchableProps }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const iconColor = touchableProps.disabled ? colors.disabledText : (color ?? colors.mutedText);
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      <Icon name={icon} size="large" color={iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});
