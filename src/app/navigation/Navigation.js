import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { FeedbackHost } from '@shared/feedback/FeedbackHost.jsx';
import { useSession } from '@shared/session';
import { colors, ThemeRoot } from '@shared/theme';
import { features } from '../features.js';
import { useChosenScheme } from '../useChosenScheme.js';
import { appNavigation, linkingFor, openHeldLink } from './linking.js';
import { routes } from './routes.js';
import { Tabs } from './Tabs.js';

const Stack = createNativeStackNavigator();

// Another team or event is another screen, not the open one with new params and stale state.
const identityBy =
  (path) =>
  ({ params }) =>
    (path.match(/:\w+/g) ?? []).map((name) => params?.[name.slice(1)]).join() || undefined;

export function Navigation() {
  const { stage, uid } = useSession();
  const scheme = useChosenScheme();
  const [shownRoutes, setShownRoutes] = useState([]);
  const linking = useMemo(() => linkingFor(stage), [stage]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors[scheme].ground },
    }),
    [scheme],
  );
  const isInside = stage === 'ready' && shownRoutes.includes('Tabs');
  const noteRoutes = () => setShownRoutes(appNavigation.getRootState().routeNames);

  useEffect(() => {
    if (isInside) openHeldLink();
  }, [isInside]);

  return (
    <NavigationContainer
      ref={appNavigation}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={noteRoutes}
      onStateChange={noteRoutes}
    >
      <ThemeRoot scheme={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {stage === 'ready' && <Stack.Screen name="Tabs" component={Tabs} />}
          {routes
            .filter(({ stages }) => stages.includes(stage))
            .map(({ name, path, component }) => (
              <Stack.Screen
                key={name}
                navigationKey={stage}
                name={name}
                component={component}
                getId={identityBy(path)}
              />
            ))}
        </Stack.Navigator>
        {isInside &&
          features.map(({ name, Background }) => Background && <Background key={`${name}/${uid}`} />)}
        <FeedbackHost />
      </ThemeRoot>
    </NavigationContainer>
  );
}
