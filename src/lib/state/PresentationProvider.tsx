import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';

import { createI18n } from '../i18n/createI18n';
import type { Settings } from '../records/settings';
import { darkTheme, lightTheme, ThemeContext } from '../theme/theme';

interface PresentationProviderProps {
  settings: Settings;
  children: ReactNode;
}

/** Applies the language and the appearance of `settings`. */
export function PresentationProvider({ settings, children }: PresentationProviderProps): ReactNode {
  const i18n = useMemo(() => createI18n(settings.language), [settings.language]);
  const systemScheme = useColorScheme();
  const scheme = settings.appearance === 'system' ? systemScheme : settings.appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeContext>
    </I18nextProvider>
  );
}
