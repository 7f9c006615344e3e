import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useNameField, type NameField } from '../../components/useNameField';
import { compareDevices } from '../../lib/comparison/compareDevices';
import type { Scene } from '../../lib/diagram/scene';
import { buildCheckReport } from '../../lib/export/buildCheckReport';
import { buildComparisonReport } from '../../lib/export/buildComparisonReport';
import type { ExportSubject, StackParams } from '../../lib/navigation/routeParams';
import type { SavedCheck } from '../../lib/records/savedCheck';
import { TEXT_LIMITS } from '../../lib/records/text';
import { useSavedChecks } from '../../lib/state/RecordsProvider';
import { useSettings } from '../../lib/state/SettingsProvider';
import { useTextRenderer } from '../../lib/state/TextRendererProvider';

function getDefaultName(subject: ExportSubject, checks: SavedCheck[], t: TFunction): string {
  if (subject.type === 'comparison') return t('exportImage.defaultName');
  const savedName = checks.find(({ id }) => id === subject.savedCheckId)?.name;
  const name = savedName ?? subject.input.deviceName ?? t('exportImage.defaultName');
  // "vendor model" can be longer than a name may be.
  return Array.from(name).slice(0, TEXT_LIMITS.checkName).join('');
}

interface Report {
  /** Null until the fonts have loaded. */
  scene: Scene | null;
  /** The typed name, or the default name while the field is blank or too long. */
  name: string;
  nameField: NameField;
}

export function useReport({ subject, timestamp }: StackParams['Export']): Report {
  const { t } = useTranslation();
  const { language } = useSettings().settings;
  const { textRenderer } = useTextRenderer();
  const defaultName = getDefaultName(subject, useSavedChecks().records, t);
  const nameField = useNameField(defaultName);
  const name = nameField.isValid ? nameField.name : defaultName;

  const scene = useMemo(() => {
    if (textRenderer === null) return null;
    const options = {
      name,
      timestamp,
      language,
      t,
      measureTextWidth: textRenderer.measureTextWidth,
    };
    if (subject.type === 'check') return buildCheckReport({ ...options, input: subject.input });
    const comparison = compareDevices(subject.rack, subject.devices);
    return buildComparisonReport({ ...options, comparison, chartRail: subject.chartRail });
  }, [subject, name, timestamp, language, t, textRenderer]);

  return { scene, name, nameField };
}
