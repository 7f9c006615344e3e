import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';

const CAUSE_ICONS = {
  storage: 'database-alert-outline',
  newerSchema: 'cellphone-arrow-down',
  render: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface ErrorPageProps {
  cause: keyof typeof CAUSE_ICONS;
  onRetry(): void;
}

export function ErrorPage({ cause, onRetry }: ErrorPageProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={CAUSE_ICONS[cause]}
        title={t(`common.appError.${cause}.title`)}
        body={t(`common.appError.${cause}.body`)}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
