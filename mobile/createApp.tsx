import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, type ReactNode, Suspense, use, useEffect } from 'react';

import { type Adapters, setAdapters } from '@/adapters';
import { CrashScreen } from '@/components/alerts/CrashScreen';
import { observeDeviceState } from '@/services/deviceState';
import { loadFonts } from '@/services/fonts';
import { configureHttpClient } from '@/services/http';
import { restoreLanguage } from '@/services/language';
import { restoreSession } from '@/services/session';
import { usePreferencesStore } from '@/stores/preferences';

interface AppOptions {
  adapters: Adapters;
  apiUrl: string;
}

async function restoreState(): Promise<void> {
  await usePreferencesStore.persist.rehydrate();
  await Promise.all([restoreLanguage(), restoreSession(), loadFonts()]);
}

/** Starts the app's services and returns its root component. */
export function createApp({ adapters, apiUrl }: AppOptions): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  setAdapters(adapters);
  configureHttpClient(apiUrl);
  observeDeviceState();
  const restoration = restoreState().catch((error: unknown) => ({ error }));

  function RestoredApp(): ReactNode {
    const failure = use(restoration);
    useEffect(() => SplashScreen.hide(), []);
    if (failure) {
      return <CrashScreen error={failure.error} />;
    }
    return <ExpoRoot context={require.context('./app')} />;
  }

  return function App(): ReactNode {
    return (
      <Suspense>
        <RestoredApp />
      </Suspense>
    );
  };
}
