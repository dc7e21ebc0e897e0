import '@shared/theme/global.css';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { createLiveCache } from '@shared/data/liveCache.js';
import { SessionProvider, useDeviceStore } from '@shared/session';
import { fontFiles } from '@shared/theme/fontFiles.js';
import { CrashBoundary } from './CrashBoundary.jsx';
import { Navigation } from './navigation/Navigation.js';
import { ServiceProviders } from './ServiceProviders.js';

preventAutoHideAsync();

export function App({ services }) {
  const [liveCache] = useState(() => createLiveCache(services));
  const [isRestored, setRestored] = useState(false);
  const [hasFonts, fontError] = useFonts(fontFiles);
  const isReady = isRestored && (hasFonts || Boolean(fontError));

  useEffect(() => {
    useDeviceStore.persist.rehydrate().then(() => {
      liveCache.switchAccount(useDeviceStore.getState().uid);
      setRestored(true);
    });
  }, [liveCache]);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServiceProviders services={services} liveCache={liveCache}>
      <CrashBoundary crashReporter={services.crashReporter}>
        <SessionProvider>
          <Navigation />
        </SessionProvider>
      </CrashBoundary>
    </ServiceProviders>
  );
}
