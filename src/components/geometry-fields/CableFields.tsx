import { Fragment, type ReactNode } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { MAX_CABLE_COUNT } from '../../lib/fit/schemas';
import { createEmptyCableValues } from '../../lib/forms/createFormValues';
import type { CableFormValues, GeometryFormValues } from '../../lib/forms/formValues';
import { useFormSelector } from '../../lib/forms/useFormSelector';
import { showToast } from '../../lib/state/toast';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { useDoubleTapCheck } from '../useDoubleTapCheck';
import { CableRow } from './CableRow';

interface CableFieldsProps {
  title: string;
  onCableAdded(): void;
}

/** The card of cable rows of the enclosing form. */
export function CableFields({ title, onCableAdded }: CableFieldsProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<GeometryFormValues>();
  const cables = useFormSelector(form, values => values.cables);
  const isReversed = useFormSelector(form, values => values.isReversed);
  const isDoubleTap = useDoubleTapCheck();
  const isEmpty = cables.length === 0;
  const isFull = cables.length >= MAX_CABLE_COUNT;

  function addCable(): void {
    const hasPowerCable = cables.some(cable => cable.kind === 'power');
    form.change('cables', [...cables, createEmptyCableValues(hasPowerCable ? 'fiber' : 'power')]);
    onCableAdded();
  }

  function updateCable(target: CableFormValues, changes: Partial<CableFormValues>): void {
    form.change(
      'cables',
      cables.map(cable => (cable === target ? { ...cable, ...changes } : cable)),
    );
  }

  function removeCable(target: CableFormValues): void {
    // The next row moves under the finger, so a double tap would remove it too.
    if (isDoubleTap()) return;

    form.change(
      'cables',
      cables.filter(cable => cable !== target),
    );
    showToast(t('geometry.cableRemoved'), {
      label: t('common.undo'),
      onPress: () => form.change('cables', cables),
    });
  }

  // The button follows the last row, so that a new row appears where the user tapped.
  const addButton = (
    <Button variant="link" icon="plus" label={t('geometry.addCable')} onPress={addCable} />
  );

  return (
    <Card title={title} accessory={isEmpty && addButton}>
      {cables.map((cable, index) => (
        <Fragment key={cable.id}>
          <CableRow
            cable={cable}
            index={index}
            isReversed={isReversed}
            onChange={changes => updateCable(cable, changes)}
            onRemove={() => removeCable(cable)}
          />
          <Divider />
        </Fragment>
      ))}
      {isEmpty || isFull ? (
        <AppText variant="caption" isMuted>
          {isEmpty ? t('geometry.noCables') : t('geometry.cableLimit', { limit: MAX_CABLE_COUNT })}
        </AppText>
      ) : (
        addButton
      )}
    </Card>
  );
}
