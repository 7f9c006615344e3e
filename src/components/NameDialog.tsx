import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { CheckResult } from '../lib/fit/computeFit';
import { describeClearances } from '../lib/fit/describeFit';
import { joinLengthUnits } from '../lib/length/formatLength';
import { spacing } from '../lib/theme/tokens';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { ErrorText } from './ErrorText';
import { FieldRow } from './Field';
import { TextField } from './TextField';
import type { NameField } from './useNameField';
import { VerdictChip } from './VerdictChip';

interface NameDialogProps {
  title: string;
  result: CheckResult;
  nameField: NameField;
  writeErrorMessage: string | null;
  /** Called for the return key while the name is valid. */
  onSubmit(): void;
  onClose(): void;
  /** The dialog's buttons. */
  children: ReactNode;
}

/** Asks for the name of a check. */
export function NameDialog({
  title,
  result,
  nameField,
  writeErrorMessage,
  onSubmit,
  onClose,
  children,
}: NameDialogProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  return (
    // On Android, autoFocus runs before the modal's window can open the keyboard.
    <Dialog title={title} onClose={onClose} onShow={() => inputRef.current?.focus()}>
      <View style={styles.summary}>
        <VerdictChip verdict={result.overall} />
        <AppText variant="caption" isMuted style={styles.clearances}>
          {joinLengthUnits(describeClearances(result, t))}
        </AppText>
      </View>
      <FieldRow>
        <TextField
          ref={inputRef}
          label={t('fields.label.name')}
          placeholder={t('saved.namePlaceholder')}
          defaultValue={nameField.name}
          isInvalid={nameField.errorMessage !== null}
          returnKeyType="done"
          onChangeText={nameField.setText}
          onSubmitEditing={nameField.isValid ? onSubmit : undefined}
        />
      </FieldRow>
      <ErrorText message={nameField.errorMessage ?? writeErrorMessage} />
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  clearances: { flexShrink: 1 },
});
