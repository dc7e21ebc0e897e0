import { MESSAGE_LIMIT } from '@rinkday/domain';
import { screen, userEvent } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { createFirestoreMediaStore } from '@shared/adapters/firestoreMediaStore.js';
import { renderScreen } from '../../../../test/app/renderScreen.jsx';
import { Composer } from './Composer.jsx';

jest.mock('expo-document-picker');

const renderWithReleaseStore = (size) =>
  renderScreen(() => <Composer threadId="team~owls" />, {
    services: { media: createFirestoreMediaStore({}), files: { sizeOf: async () => size } },
  });
const attach = () => userEvent.press(screen.getByRole('button', { name: 'Attach' }));

test('with the release store, no video is offered', async () => {
  await renderWithReleaseStore();
  await attach();
  expect(await screen.findByText('Photo')).toBeOnTheScreen();
  expect(screen.getByText('Document')).toBeOnTheScreen();
  expect(screen.queryByText('Video')).toBeNull();
});

test.each([
  ['video/mp4', 1000, "That kind of file can't be shared here."],
  ['application/pdf', 1_000_000, 'That file is too large. The limit is 900 KB.'],
])(
  'with the release store, a document of type %s and %i bytes is refused',
  async (mimeType, size, refusal) => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///picked', name: 'Picked', mimeType }] });
    await renderWithReleaseStore(size);
    await attach();
    await userEvent.press(await screen.findByText('Document'));
    expect(await screen.findByText(refusal)).toBeOnTheScreen();
  },
);

test('a text over the limit is kept whole, and cannot be sent', async () => {
  const text = 'x'.repeat(MESSAGE_LIMIT + 2);
  await renderWithReleaseStore();
  await userEvent.paste(screen.getByLabelText('Message'), text);
  expect(screen.getByText('2 characters over the limit of 4000.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
