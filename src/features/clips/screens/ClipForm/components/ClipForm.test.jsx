import { Refusal } from '@rinkday/domain';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createClip } from '@features/clips/services/clipApi.js';
import { pickVideo } from '@shared/libs/pickMedia.js';
import { uploadPicked } from '@shared/libs/uploadPicked.js';
import { renderScreen } from '../../../../../../test/app/renderScreen.jsx';
import { ClipForm } from './ClipForm.jsx';

jest.mock('@features/clips/services/clipApi.js');
jest.mock('@shared/libs/pickMedia.js');
jest.mock('@shared/libs/uploadPicked.js');
jest.mock('@shared/hooks/useGoBack.js', () => ({ useGoBack: () => () => {} }));

const Form = () => (
  <ClipForm
    game={{ id: 'game', teamIds: ['owls'] }}
    teams={[{ id: 'owls', name: 'Ice Owls' }]}
    rosters={[{ active: [{ id: 'ana', name: 'Ana Lind', jersey: null, plays: true }] }]}
    minute="12"
  />
);

const press = async (name, role = 'button') => userEvent.press(await screen.findByRole(role, { name }));

const videoAt = (uri) => ({ uri, name: uri, mimeType: 'video/mp4', size: 900, durationSec: 9 });

async function pick(rowName, uri) {
  pickVideo.mockResolvedValueOnce(videoAt(uri));
  await press(rowName);
  await screen.findByText(uri);
}

/** The first try uploads its video, and never hears whether its clip was stored. */
async function failOnce() {
  uploadPicked.mockReset().mockImplementation(async (_services, { uri }) => `key of ${uri}`);
  createClip.mockReset().mockRejectedValueOnce(new Refusal('refusal.unreachable'));
  const services = await renderScreen(Form, {
    access: { teams: { owls: { level: 'member' } } },
    services: { media: { remove: jest.fn(async () => {}) } },
  });
  await pick('Choose a video', 'goal.mp4');
  await press('Upload clip');
  await screen.findByRole('button', { name: 'Try again' });
  return { ...services, clipId: createClip.mock.lastCall[1] };
}

test('a second try has the new minute and tags, and does not upload again', async () => {
  const { callServer, clipId } = await failOnce();
  await userEvent.paste(screen.getByLabelText('Game minute'), '34');
  await press('Ana Lind', 'checkbox');
  await press('Try again');
  await screen.findByText('Clip added');
  await screen.unmountAsync();
  expect(callServer.mock.calls).toEqual([['clips.edit', { clipId, minute: '34', playerIds: ['ana'] }]]);
  expect(uploadPicked).toHaveBeenCalledTimes(1);
});

test('a second try with another video takes the first one back', async () => {
  const { callServer, media, clipId } = await failOnce();
  await pick(/^goal\.mp4/, 'save.mp4');
  await press('Try again');
  await screen.findByText('Clip added');
  expect(callServer.mock.calls).toEqual([['clips.remove', { clipId }]]);
  expect(media.remove).toHaveBeenCalledWith('key of goal.mp4');
  expect(createClip.mock.lastCall[2].storageKey).toBe('key of save.mp4');
});

test('a tap on Upload waits for a video that is still being read', async () => {
  await failOnce();
  let finishReading;
  pickVideo.mockReturnValueOnce(new Promise((resolve) => (finishReading = resolve)));
  await press(/^goal\.mp4/);
  await press('Try again');
  await act(async () => finishReading(videoAt('save.mp4')));
  await screen.findByText('Clip added');
  expect(createClip.mock.lastCall[2].storageKey).toBe('key of save.mp4');
});

test('leaving after a failed try takes its video back, once the server can be reached', async () => {
  const { callServer, media, clipId } = await failOnce();
  callServer.mockRejectedValueOnce(new Refusal('refusal.unreachable'));
  await screen.unmountAsync();
  await waitFor(() => expect(media.remove).toHaveBeenCalledWith('key of goal.mp4'), { timeout: 5000 });
  expect(callServer.mock.calls).toEqual(Array(2).fill(['clips.remove', { clipId }]));
});
