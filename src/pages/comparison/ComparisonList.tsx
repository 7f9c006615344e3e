import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCell } from '../../components/list/ListCell';
import { SummaryRow } from '../../components/list/SummaryRow';
import { Touchable } from '../../components/Touchable';
import { VerdictChip } from '../../components/VerdictChip';
import type { ComparisonEntry } from '../../lib/comparison/compareDevices';
import { describeClearances, listResultNotes } from '../../lib/fit/describeFit';
import { useStackNavigation } from '../../lib/navigation/useStackNavigation';
import { getDeviceName, type Device } from '../../lib/records/device';
import { useCheckerActions } from '../../lib/state/useCheckerActions';

function describeEntry({ input, result }: ComparisonEntry, t: TFunction): string {
  return [describeClearances(result, t), ...listResultNotes(input, result, t)].join('\n');
}

export function ComparisonList({ entries }: { entries: ComparisonEntry[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { applyDevice } = useCheckerActions();

  function openInChecker(device: Device): void {
    applyDevice(device);
    navigation.popTo('Tabs', { screen: 'Checker' });
  }

  return (
    <View>
      {entries.map((entry, index) => {
        const name = getDeviceName(entry.device);
        const detail = describeEntry(entry, t);
        const verdict = entry.result.overall;
        return (
          <ListCell key={entry.device.id} index={index} itemCount={entries.length}>
            <Touchable
              label={`${name}, ${detail}, ${t(`fit.verdict.${verdict}`)}`}
              accessibilityHint={t('comparison.openInChecker')}
              onPress={() => openInChecker(entry.device)}
            >
              <SummaryRow
                title={name}
                detail={detail}
                trailing={<VerdictChip verdict={verdict} />}
              />
            </Touchable>
          </ListCell>
        );
      })}
    </View>
  );
}
