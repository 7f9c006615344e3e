import { Fragment, type ReactNode } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { MAX_CABLE_COUNT } from '../../lib/fit/schemas';
import { createEmptyCableValues } from '../../lib/forms/createFormValues';
import type { CableFormValues, GeometryFormValues } from '../../lib/forms/formValues';
import { useFormSelector } from '../../lib/forms/useFormSelector';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { CableRow } from './CableRow';

/** The card of cable rows of the enclosing form. */
export function CableFields({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const form = useForm<GeometryFormValues>();
  const cables = useFormSelector(form, values => values.cables);
  const isReversed = useFormSelector(form, values => values.isReversed);
  const isEmpty = cables.length === 0;
  const isFull = cables.length >= MAX_CABLE_COUNT;

  function addCable(): void {
    const hasPowerCable = cables.some(cable => cable.kind === 'power');
    form.change('cables', [...cables, createEmptyCableValues(hasPowerCable ? 'fiber' : 'power')]);
  }

  function updateCable(target: CableFormValues, changes: Partial<CableFormValues>): void {
    form.change(
      'cables',
      cables.map(cable => (cable === target ? { ...cable, ...changes } : cable)),
    );
  }

  function removeCable(target: CableFormValues): void {
    form.change(
      'cables',
      cables.filter(cable => cable !== target),
    );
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
