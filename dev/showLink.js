import { getStateFromPath } from '@react-navigation/native';
import { appNavigation, linkingFor } from '@app/navigation/linking.js';

export const stateAt = (path, stage = 'ready') => getStateFromPath(path, linkingFor(stage).config);

/** For the tours: shows what a start on the link would, without loading the screen beneath it anew. */
export function showLink(path, stage) {
  const { routes } = stateAt(path, stage);
  const [beneath] = appNavigation.getRootState().routes;
  appNavigation.resetRoot({ routes: routes.length > 1 ? [beneath, ...routes.slice(1)] : routes });
}

export const showsLink = (path, stage) =>
  appNavigation.getRootState().routes.at(-1).name === stateAt(path, stage).routes.at(-1).name;
