import { Refusal } from '@rinkday/domain';
import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../../../test/app/renderScreen.jsx';
import { EditTeamScreen, NewTeamScreen } from './TeamFormScreen.jsx';

const submit = () => userEvent.press(screen.getByRole('button', { name: 'Create team' }));

async function fillIn(callServer) {
  const services = await renderScreen(NewTeamScreen, { services: { callServer } });
  await userEvent.paste(screen.getByLabelText('Team name'), ' Ice  Owls');
  return services;
}

test('an empty form names what is missing and sends nothing', async () => {
  const { callServer } = await renderScreen(NewTeamScreen);
  await submit();
  expect(await screen.findAllByText('This is needed.')).toHaveLength(2);
  expect(callServer).not.toHaveBeenCalled();
});

test('a slow save shows progress, and a second tap sends nothing more', async () => {
  const { callServer } = await fillIn(jest.fn(() => new Promise(() => {})));
  await submit();
  await submit();
  expect(screen.getByRole('button', { name: 'Create team' })).toBeBusy();
  expect(callServer.mock.calls).toEqual([
    ['teams.create', expect.objectContaining({ name: 'Ice Owls', abbr: 'OWL' })],
  ]);
});

test('a failed save keeps the input, and the retry carries the same id', async () => {
  const { callServer } = await fillIn(jest.fn().mockRejectedValue(new Refusal('refusal.unreachable')));
  await submit();
  expect(await screen.findByText(/Can't reach Rinkday/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Ice Owls');

  await submit();
  const [[, first], [, second]] = callServer.mock.calls;
  expect(second.teamId).toBe(first.teamId);
});

test('an error that nobody foresaw is reported', async () => {
  const error = new Error('INTERNAL');
  const { crashReporter } = await fillIn(jest.fn().mockRejectedValue(error));
  await submit();
  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  expect(crashReporter.report).toHaveBeenCalledWith(error);
});

test('a link to the edit form is a dead end for anyone but an admin', async () => {
  await renderScreen(EditTeamScreen, { params: { teamId: 'owls' } });
  expect(screen.getByText('Nothing to see here')).toBeOnTheScreen();
});
