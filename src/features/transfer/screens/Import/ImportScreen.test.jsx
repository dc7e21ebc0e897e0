import { Refusal } from '@rinkday/domain';
import { screen, userEvent } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { teamKeys } from '@features/teams/services/teamKeys.js';
import { renderScreen } from '../../../../../test/app/renderScreen.jsx';
import { ImportRosterScreen } from './ImportScreen.jsx';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const openImport = (roles, services) =>
  renderScreen(ImportRosterScreen, {
    params: { teamId: 'owls' },
    access: { teams: { owls: { level: 'member', roles, spots: {} } } },
    data: [
      [teamKeys.team('owls'), { id: 'owls', name: 'Ice Owls', timeZone: 'America/Toronto' }],
      [teamKeys.roster('owls', true), { id: 'owls', spots: {} }],
    ],
    services,
  });

const press = async (name, role = 'button') => userEvent.press(await screen.findByRole(role, { name }));

const previewOf = (create) => ({
  questions: [],
  remarks: [],
  columns: [],
  rows: [],
  counts: { create, change: 0, keep: 0, skip: 0 },
  fingerprint: `of-${create}`,
});

test('a file that is too large is refused before it is read or sent', async () => {
  const files = { sizeOf: async () => 2 * 1024 * 1024 + 1, readBytes: jest.fn() };
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///film.mp4', name: 'film.mp4' }] });
  const { callServer } = await openImport(['coach'], { files });
  await press('Choose a file');

  expect(await screen.findByText(/over 2 MB/)).toBeOnTheScreen();
  expect(files.readBytes).not.toHaveBeenCalled();
  expect(callServer).not.toHaveBeenCalled();
});

test('when the team has changed meanwhile, the new preview is shown and can be confirmed', async () => {
  const { callServer } = await openImport(['coach']);
  callServer
    .mockResolvedValueOnce(previewOf(2))
    .mockRejectedValueOnce(new Refusal('transfer:refusal.stale'))
    .mockResolvedValueOnce(previewOf(1))
    .mockResolvedValueOnce({ create: 1, change: 0 });
  await press('Paste rows', 'radio');
  await userEvent.paste(screen.getByLabelText('Rows'), '9 Sam Berg\n4 Kim Roy');
  await press('Preview');
  await press('Import 2 players');
  expect(await screen.findByText(/has changed since this preview/)).toBeOnTheScreen();

  await press('Import 1 player');
  expect(await screen.findByText('Roster imported')).toBeOnTheScreen();
  expect(callServer).toHaveBeenLastCalledWith(
    'transfer.confirmImport',
    expect.objectContaining({ fingerprint: 'of-1' }),
  );
});

test('a captain is not offered the import', async () => {
  await openImport(['captain']);
  expect(screen.getByText('Nothing to see here')).toBeOnTheScreen();
});
