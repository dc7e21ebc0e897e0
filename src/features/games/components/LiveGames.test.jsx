import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/app/renderScreen.jsx';
import { gameKeys } from '../services/gameKeys.js';
import { createScoringQueue } from '../store/scoringQueue.js';
import { LiveGames } from './LiveGames.jsx';

test('the refused entries of a game that is gone can be discarded', async () => {
  const queue = createScoringQueue({
    uid: 'dana',
    send: () => Promise.reject({ code: 'permission-denied' }),
  });
  await queue.open();
  await queue.record('game', () => [{ clientId: 'start', kind: 'gameStart' }]);
  await queue.flush();
  await renderScreen(LiveGames, { data: [[gameKeys.game('game'), null]] });

  expect(screen.getByText(/You can no longer open that game/)).toBeOnTheScreen();
  for (const name of ['Sort out', 'Discard it'])
    await userEvent.press(await screen.findByRole('button', { name }));
  await waitFor(() => expect(screen.queryByText('At the rink')).toBeNull());
});
