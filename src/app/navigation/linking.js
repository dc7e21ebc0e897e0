import { createNavigationContainerRef, getActionFromState, getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useDeviceStore } from '@shared/session';
import { routes, tabs } from './routes.js';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const screens = { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(routes) };

/** A linked screen opens on top of its stage's first, so that there is a way back. */
const configFor = (stage) => ({
  initialRouteName: stage === 'ready' ? 'Tabs' : routes.find(({ stages }) => stages.includes(stage)).name,
  screens,
});

export const appNavigation = createNavigationContainerRef();

/** A link that needs an account is held until sign-in and onboarding are over. */
export const linkingFor = (stage) => ({
  prefixes: [createURL('/'), 'rinkday://', 'https://*'],
  config: configFor(stage),
  getStateFromPath(path, options) {
    const state = getStateFromPath(path, options);
    const { stages = ['ready'] } = routes.find(({ name }) => name === state?.routes.at(-1).name) ?? {};
    if (stages.includes(stage)) return state;
    if (state && stages.includes('ready') && /\w/.test(path)) useDeviceStore.setState({ heldPath: path });
  },
});

export function openHeldLink() {
  const { heldPath } = useDeviceStore.getState();
  if (!heldPath) return;
  useDeviceStore.setState({ heldPath: null });
  const config = configFor('ready');
  const state = getStateFromPath(heldPath, config);
  if (state) appNavigation.dispatch(getActionFromState(state, config));
}
