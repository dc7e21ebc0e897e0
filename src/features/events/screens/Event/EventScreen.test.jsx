import { accessOf, cardForTeam, newEvent, newSpot, newTeam, Refusal, TEAM_COLORS } from '@rinkday/domain';
import { act, screen, userEvent } from '@testing-library/react-native';
import { teamKeys } from '@features/teams/services/teamKeys.js';
import { renderScreen } from '../../../../../test/app/renderScreen.jsx';
import { eventKeys } from '../../services/eventKeys.js';
import { EventScreen } from './EventScreen.jsx';

const team = newTeam({ id: 'owls', name: 'Ice Owls', abbr: 'OWL', colorPrimary: TEAM_COLORS.blue });
const spot = newSpot({ id: 'spot', teamId: 'owls', userId: 'dana', typedName: 'Dana Voss' });
const inButton = () => screen.getByRole('radio', { name: 'In' });

/** Returns `refuse(reason)`, which answers the call that is under way. */
async function openEvent(year = 2199) {
  const times = { start: `${year}-01-05T21:00:00.000Z`, end: `${year}-01-05T22:00:00.000Z`, timeZone: 'UTC' };
  let reject;
  await renderScreen(EventScreen, {
    params: { eventId: 'game' },
    access: accessOf({
      userId: 'dana',
      spots: [spot],
      teams: { owls: team },
      dependentIds: [],
      organizerOf: [],
    }),
    services: { callServer: () => new Promise((_resolve, rejectCall) => (reject = rejectCall)) },
    data: [
      [
        eventKeys.event('game'),
        newEvent({ ...times, id: 'game', teamId: 'owls', type: 'game', gameId: 'game' }),
      ],
      [teamKeys.team('owls'), team],
      [teamKeys.roster('owls', true), { id: 'owls', spots: { spot: cardForTeam(spot) } }],
    ],
  });
  return (reason) => act(async () => reject(new Refusal(reason)));
}

test('an answer shows before the server has it, and is taken back with the reason if refused', async () => {
  const refuse = await openEvent();
  await userEvent.press(inButton());
  expect(inButton()).toBeChecked();
  expect(screen.getByText(/^1 F · 0 D/)).toBeOnTheScreen();

  await refuse('events:refusal.closed');
  expect(await screen.findByText(/Sign-ups have closed/)).toBeOnTheScreen();
  expect(inButton()).not.toBeChecked();
});

test('losing the race for the last place offers the waitlist', async () => {
  const refuse = await openEvent();
  await userEvent.press(inButton());
  await refuse('events:refusal.full');
  expect(await screen.findByText('Event full')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Join the waitlist' }));
  expect(await screen.findByRole('radio', { name: 'Waitlist 1' })).toBeChecked();
  await refuse('refusal.unreachable');
});

test("a player sees neither a coach's controls, nor In and Out once the event has begun", async () => {
  await openEvent(2020);
  expect(screen.getByRole('button', { name: 'Match page' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Live scoring|Lineup|Call spares|More options/ })).toBeNull();
  expect(screen.queryByRole('radio')).toBeNull();
});
