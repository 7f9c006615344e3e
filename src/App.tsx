import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppKeyboardToolbar } from './components/AppKeyboardToolbar';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import type { Services } from './lib/services/services';
import { ServicesContext, useServices } from './lib/services/ServicesContext';
import { CheckerProvider } from './lib/state/CheckerProvider';
import { PresentationProvider } from './lib/state/PresentationProvider';
import { RecordsProvider } from './lib/state/RecordsProvider';
import { SettingsProvider } from './lib/state/SettingsProvider';
import { TextRendererProvider } from './lib/state/TextRendererProvider';
import { useStartup } from './lib/state/useStartup';
import { RootNavigator } from './pages/RootNavigator';
import { ErrorPage } from './pages/startup/ErrorPage';
import { LaunchPage } from './pages/startup/LaunchPage';

function AppContent(): ReactNode {
  const { startup, retryStartup } = useStartup(useServices());

  if (startup.status === 'loading') return <LaunchPage />;
  if (startup.status === 'failed') {
    return (
      <PresentationProvider settings={startup.settings}>
        <ErrorPage cause={startup.cause} onRetry={retryStartup} />
      </PresentationProvider>
    );
  }

  const { repository, settings, draft } = startup;
  return (
    <SettingsProvider repository={repository} initialSettings={settings}>
      <RecordsProvider repository={repository}>
        <CheckerProvider repository={repository} draft={draft}>
          <ErrorBoundary
            renderFallback={retryRender => <ErrorPage cause="render" onRetry={retryRender} />}
          >
            <TextRendererProvider>
              <RootNavigator />
            </TextRendererProvider>
          </ErrorBoundary>
        </CheckerProvider>
      </RecordsProvider>
      <AppKeyboardToolbar />
      <ToastHost />
    </SettingsProvider>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <AppContent />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
