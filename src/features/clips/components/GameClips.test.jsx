import { screen } from '@testing-library/react-native';
import { createFirestoreMediaStore } from '@shared/adapters/firestoreMediaStore.js';
import { createLocalMediaStore } from '../../../../dev/standIns/localMediaStore.js';
import { renderScreen } from '../../../../test/app/renderScreen.jsx';
import { GameClips } from './GameClips.jsx';

const STORES = { local: createLocalMediaStore({ shelf: {} }), release: createFirestoreMediaStore({}) };

const Highlights = () => <GameClips game={{ id: 'game', teamIds: ['owls'] }} />;

test.each([
  ['local', 'member', true],
  ['local', 'external', false],
  ['release', 'member', false],
])('with the %s store, adding a clip is offered at the level %s: %s', async (store, level, isOffered) => {
  await renderScreen(Highlights, {
    services: { media: STORES[store] },
    access: { teams: { owls: { level } } },
  });
  expect(screen.queryByText('Add a clip') !== null).toBe(isOffered);
});
