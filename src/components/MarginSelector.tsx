import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MARGIN_PRESETS_MM, type MarginMm } from '../lib/fit/schemas';
import { useServices } from '../lib/services/ServicesContext';
import { SegmentedControl } from './SegmentedControl';

interface MarginSelectorProps {
  label: string;
  value: MarginMm;
  onChange(marginMm: MarginMm): void;
}

export function MarginSelector({ label, value, onChange }: MarginSelectorProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();

  function selectMargin(marginMm: MarginMm): void {
    services.playHapticTick();
    onChange(marginMm);
  }

  return (
    <SegmentedControl
      label={label}
      options={MARGIN_PRESETS_MM}
      value={value}
      getOptionLabel={length => t('common.lengthMm', { length })}
      onChange={selectMargin}
    />
  );
}
