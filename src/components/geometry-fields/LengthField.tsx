import { getIn } from 'final-form';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, useWindowDimensions, type TextInput } from 'react-native';

import { getFieldLabel } from '../../lib/forms/fieldLabels';
import { useFormSelector } from '../../lib/forms/useFormSelector';
import { useTheme } from '../../lib/theme/theme';
import { fontFamilies, spacing, typeScale } from '../../lib/theme/tokens';
import { AppText } from '../AppText';
import { AppTextInput } from '../AppTextInput';
import { Field, FieldBox } from '../Field';
import { useFieldErrorMessage } from '../../lib/forms/useFieldErrorMessage';

const DIGIT_WIDTH = 0.6 * typeScale.value.fontSize;
const TYPICAL_DIGIT_COUNT = 4;
const FIELDS_PER_ROW = 3;
/** The part of a field's share of the window that margins, padding and the unit take. */
const FIXED_WIDTH = 64;
const SYMBOL_WIDTH = 12;

/** The unit gives way to the value, because a clipped digit reads as a different length. */
function hasRoomForUnit(text: string, hasSymbol: boolean, windowWidth: number): boolean {
  const availableWidth =
    windowWidth / FIELDS_PER_ROW - FIXED_WIDTH - (hasSymbol ? SYMBOL_WIDTH : 0);
  return text === '' || Math.max(text.length, TYPICAL_DIGIT_COUNT) * DIGIT_WIDTH <= availableWidth;
}

export interface LengthFieldHandle {
  focus(): void;
}

export interface LengthFieldConfig {
  /** A path into the values of the enclosing form. */
  name: string;
  /** The symbol that the diagram uses, such as "D". */
  symbol?: string;
  ref?: Ref<LengthFieldHandle>;
}

interface LengthFieldProps extends LengthFieldConfig {
  focusedName: string | null;
  onEdit?(): void;
  onFocus(): void;
  onBlur(): void;
}

export function LengthField({
  name,
  symbol,
  ref,
  focusedName,
  onEdit,
  onFocus,
  onBlur,
}: LengthFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const form = useForm<Record<string, unknown>>();
  const text = useFormSelector(form, values => String(getIn(values, name) ?? ''));
  const isReversed = useFormSelector(form, values => values.isReversed === true);
  const errorMessage = useFieldErrorMessage(name, focusedName);
  const label = getFieldLabel(name, isReversed, t);

  const inputRef = useRef<TextInput>(null);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  const windowWidth = useWindowDimensions().width;

  function beginEditing(): void {
    // iOS ignores selectTextOnFocus when the keyboard toolbar moves the focus.
    if (Platform.OS === 'ios') inputRef.current?.setSelection(0, text.length);
    onFocus();
  }

  function changeText(newText: string): void {
    form.change(name, newText);
    onEdit?.();
  }

  return (
    <Field label={label}>
      <Pressable accessible={false} tabIndex={-1} onPress={focusInput}>
        <FieldBox
          isFocused={focusedName === name}
          isInvalid={errorMessage !== null}
          style={styles.box}
        >
          {symbol !== undefined && (
            <AppText aria-hidden variant="label" weight="semibold" color={colors.accent}>
              {symbol}
            </AppText>
          )}
          <AppTextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={errorMessage ?? t('common.millimeters')}
            inputMode="decimal"
            // Android selects again on the next layout, which would discard the digits typed so far.
            selectTextOnFocus={focusedName !== name && text !== ''}
            value={text}
            onChangeText={changeText}
            onFocus={beginEditing}
            onBlur={onBlur}
            style={styles.input}
          />
          {hasRoomForUnit(text, symbol !== undefined, windowWidth) && (
            <AppText aria-hidden variant="label" isMuted style={styles.unit}>
              {t('common.mm')}
            </AppText>
          )}
        </FieldBox>
      </Pressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.sm },
  input: { fontFamily: fontFamilies.semibold, textAlign: 'right' },
  unit: { marginLeft: spacing.xs / 2, marginTop: spacing.xs },
});
