import { randomUUID } from 'node:crypto';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { accessOf, newUser } from '@rinkday/domain';
import { notifyManager } from '@tanstack/react-query';
import { act, configure, renderAsync } from '@testing-library/react-native';
import '@app/features.js';
import { ServiceProviders } from '@app/ServiceProviders.js';
import { createLiveCache } from '@shared/data/liveCache.js';
import { FeedbackHost } from '@shared/feedback/FeedbackHost.jsx';
import { SessionContext } from '@shared/session';
import { ThemeRoot } from '@shared/theme';

const Stack = createNativeStackNavigator();

const USER = newUser({ id: 'dana', displayName: 'Dana Voss', birthDate: '1988-03-14', position: 'F' });
const NO_ACCESS = accessOf({ spots: [], dependentIds: [], organizerOf: [] });

notifyManager.setNotifyFunction(act);
// What follows a tap's answer can take more than the usual second on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

/**
 * Renders a screen with no backend. Live queries answer from `data`, a list of `[queryKey, value]`,
 * and otherwise stay loading. Returns the services, whose `callServer` is a mock.
 */
export async function renderScreen(Screen, { params, data = [], user = USER, access, services: given } = {}) {
  const services = {
    newId: randomUUID,
    callServer: jest.fn(),
    crashReporter: { report: jest.fn() },
    ...given,
  };
  const { client } = createLiveCache(services);
  client.setDefaultOptions({ queries: { gcTime: Infinity, retry: false }, mutations: { gcTime: Infinity } });
  data.forEach(([queryKey, value]) => client.setQueryData(queryKey, value));
  const optionsFor = ({ source, ...options }) => ({
    ...options,
    queryFn: () => new Promise(() => {}),
    staleTime: Infinity,
  });

  await renderAsync(
    <ServiceProviders services={services} liveCache={{ client, optionsFor }}>
      <SessionContext value={{ stage: 'ready', uid: user.id, user, access: { ...NO_ACCESS, ...access } }}>
        <NavigationContainer>
          <ThemeRoot scheme="dark">
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tested" component={Screen} initialParams={params} />
            </Stack.Navigator>
            <FeedbackHost />
          </ThemeRoot>
        </NavigationContainer>
      </SessionContext>
    </ServiceProviders>,
  );
  return services;
}
