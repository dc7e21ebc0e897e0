import { createNavigationContainerRef, getActionFromState, getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useDeviceStore } from '@shared/session';
import { routes, tabs } from './routes.js';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const config = {
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(routes) },
};

export const appNavigation = createNavigationContainerRef();

/** A link that needs an account is held until sign-in and onboarding are over. */
export const linkingFor = (stage) => ({
  prefixes: [createURL('/'), 'rinkday://', 'https://*'],
  config,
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
  const state = getStateFromPath(heldPath, config);
  if (state) appNavigation.dispatch(getActionFromState(state, config));
}
