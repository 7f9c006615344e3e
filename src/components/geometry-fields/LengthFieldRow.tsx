import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../lib/theme/tokens';
import { ErrorText } from '../ErrorText';
import { FieldRow } from '../Field';
import { LengthField, type LengthFieldConfig } from './LengthField';
import { useFieldErrorMessage } from '../../lib/forms/useFieldErrorMessage';

interface LengthErrorProps {
  name: string;
  focusedName: string | null;
}

function LengthError({ name, focusedName }: LengthErrorProps): ReactNode {
  return <ErrorText message={useFieldErrorMessage(name, focusedName)} />;
}

interface LengthFieldRowProps {
  fields: LengthFieldConfig[];
  /** Called after the user changes the text of any of `fields`. */
  onEdit?(): void;
  /** Further columns of the row. */
  children?: ReactNode;
}

/** Length fields of the enclosing form, with their errors below at full width. */
export function LengthFieldRow({ fields, onEdit, children }: LengthFieldRowProps): ReactNode {
  const [focusedName, setFocusedName] = useState<string | null>(null);
  return (
    <View style={styles.container}>
      <FieldRow>
        {fields.map(field => (
          <LengthField
            key={field.name}
            {...field}
            focusedName={focusedName}
            onEdit={onEdit}
            onFocus={() => setFocusedName(field.name)}
            onBlur={() => setFocusedName(current => (current === field.name ? null : current))}
          />
        ))}
        {children}
      </FieldRow>
      {fields.map(({ name }) => (
        <LengthError key={name} name={name} focusedName={focusedName} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
