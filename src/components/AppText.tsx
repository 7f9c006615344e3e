import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { useTheme } from '../lib/theme/theme';
import {
  fontFamilies,
  GLYPH_OFFSET_EM,
  typeScale,
  type FontWeight,
  type TextVariant,
} from '../lib/theme/tokens';

/** Limits the system font scale of every AppText below its provider. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: string;
  isMuted?: boolean;
}

export function AppText({
  variant = 'body',
  weight = 'regular',
  color,
  isMuted = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const defaultColor = isMuted ? colors.mutedText : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        variantStyles[variant],
        weightStyles[weight],
        { color: color ?? defaultColor },
        style,
      ]}
    />
  );
}

interface EmphasisProps {
  color?: string;
  children: ReactNode;
}

/** A semibold span inside an AppText. */
export function Emphasis({ color, children }: EmphasisProps): ReactNode {
  return <Text style={[weightStyles.semibold, color !== undefined && { color }]}>{children}</Text>;
}

function createVariantStyle(variant: TextVariant): TextStyle {
  const { fontSize, lineHeight } = typeScale[variant];
  return { fontSize, lineHeight, top: fontSize * GLYPH_OFFSET_EM, includeFontPadding: false };
}

const variantStyles = StyleSheet.create({
  readout: createVariantStyle('readout'),
  title: createVariantStyle('title'),
  value: createVariantStyle('value'),
  body: createVariantStyle('body'),
  caption: createVariantStyle('caption'),
  label: createVariantStyle('label'),
});

const weightStyles = StyleSheet.create({
  regular: { fontFamily: fontFamilies.regular },
  semibold: { fontFamily: fontFamilies.semibold },
});
