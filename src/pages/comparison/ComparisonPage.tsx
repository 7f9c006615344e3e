import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { compareDevices } from '../../lib/comparison/compareDevices';
import type { StackPageProps } from '../../lib/navigation/routeParams';
import { useDevices } from '../../lib/state/RecordsProvider';
import { useCheckerRack } from '../../lib/state/useCheckerRack';
import { ComparisonResult } from './ComparisonResult';

export function ComparisonPage({ navigation, route }: StackPageProps<'Comparison'>): ReactNode {
  const { t } = useTranslation();
  const rack = useCheckerRack();
  const libraryDevices = useDevices().records;
  const { deviceIds } = route.params;
  const devices = useMemo(() => {
    const selectedIds = new Set(deviceIds);
    return libraryDevices.filter(({ id }) => selectedIds.has(id));
  }, [libraryDevices, deviceIds]);

  if (rack !== null && devices.length > 0)
    return <ComparisonResult comparison={compareDevices(rack, devices)} />;

  return (
    <Screen header={<StackHeader title={t('comparison.title')} />}>
      {devices.length === 0 ? (
        <EmptyState
          icon="server"
          title={t('comparison.noDevices.title')}
          body={t('comparison.noDevices.body')}
        />
      ) : (
        <EmptyState
          icon="ruler-square"
          title={t('comparison.noRack.title')}
          body={t('comparison.noRack.body')}
        >
          <Button
            label={t('comparison.noRack.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Checker' })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
