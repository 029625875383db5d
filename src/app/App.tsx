import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createDevice } from '../device/createDevice';
import type { App as RunningApp } from '../state/app';
import type { Config } from '../state/ground';
import { redoReminders } from '../state/reminders';
import { AppContext, useApp, useSetting } from '../state/useApp';
import { DialogHost } from '../ui/DialogHost';
import { RadicalImageProvider } from '../ui/RadicalImageProvider';
import { ThemeProvider } from '../ui/theme';
import { ToastProvider } from '../ui/Toast';
import { CannotOpen } from './CannotOpen';
import { Navigation } from './Navigation';
import { openApp, runApp } from './openApp';

type Launch = { app: RunningApp } | { error: unknown } | null;

export function App({ config }: { config: Config }) {
  const [launch, setLaunch] = useState<Launch>(null);

  useEffect(() => {
    if (launch) return;
    openApp(createDevice(), config).then(
      app => setLaunch({ app }),
      (error: unknown) => setLaunch({ error }),
    );
  }, [launch, config]);

  return (
    <SafeAreaProvider>
      {launch && 'app' in launch && (
        <AppContext value={launch.app}>
          <Running />
        </AppContext>
      )}
      {launch && 'error' in launch && (
        <CannotOpen error={launch.error} onRetry={() => setLaunch(null)} />
      )}
    </SafeAreaProvider>
  );
}

function Running() {
  const app = useApp();

  useEffect(() => {
    const stop = runApp(app);
    const returns = AppState.addEventListener('change', state => {
      // Leaving may cut a session short, and the permission may have changed by the return.
      if (state !== 'inactive') redoReminders(app);
      if (state !== 'active') return;
      app.minutes.tick();
      void app.syncing.sync();
    });
    return () => {
      returns.remove();
      void stop();
    };
  }, [app]);

  return (
    <ThemeProvider appearance={useSetting('theme')}>
      <ToastProvider>
        <RadicalImageProvider value={app.device.files.image}>
          <DialogHost>
            <Navigation />
          </DialogHost>
        </RadicalImageProvider>
      </ToastProvider>
    </ThemeProvider>
  );
}
