import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { MarginSelector } from '../../components/MarginSelector';
import { PageScrollView } from '../../components/PageScrollView';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LANGUAGE_NAMES } from '../../lib/i18n/createI18n';
import { APPEARANCES, LANGUAGES } from '../../lib/records/settings';
import { useSettings } from '../../lib/state/SettingsProvider';
import { useChangeSettings } from '../../lib/state/useChangeSettings';
import { AboutCard } from './AboutCard';
import { DataCard } from './DataCard';

export function SettingsPage(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useSettings();
  const changeSettings = useChangeSettings();

  const marginScope = (
    <AppText variant="caption" isMuted>
      {t('settings.defaultMarginScope')}
    </AppText>
  );

  return (
    <Screen header={<Header title={t('common.tab.Settings')} />}>
      <PageScrollView>
        <Card title={t('settings.language')}>
          <SegmentedControl
            label={t('settings.language')}
            options={LANGUAGES}
            value={settings.language}
            getOptionLabel={language => LANGUAGE_NAMES[language]}
            onChange={language => changeSettings({ language })}
          />
        </Card>
        <Card title={t('settings.defaultMargin')} accessory={marginScope}>
          <MarginSelector
            label={t('settings.defaultMargin')}
            value={settings.defaultMarginMm}
            onChange={defaultMarginMm => changeSettings({ defaultMarginMm })}
          />
        </Card>
        <Card title={t('settings.appearance')}>
          <SegmentedControl
            label={t('settings.appearance')}
            options={APPEARANCES}
            value={settings.appearance}
            getOptionLabel={appearance => t(`settings.appearanceOption.${appearance}`)}
            onChange={appearance => changeSettings({ appearance })}
          />
        </Card>
        <DataCard />
        <AboutCard />
      </PageScrollView>
    </Screen>
  );
}
