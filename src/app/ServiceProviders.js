import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LiveCacheContext } from '@shared/data/liveCache.js';
import { ServicesContext } from '@shared/libs/services.js';

export function ServiceProviders({ services, liveCache, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <LiveCacheContext value={liveCache}>
            <QueryClientProvider client={liveCache.client}>{children}</QueryClientProvider>
          </LiveCacheContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
