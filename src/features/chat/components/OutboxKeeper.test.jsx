import { Refusal } from '@rinkday/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/app/renderScreen.jsx';
import { postMessage } from '../services/chatApi.js';
import { Composer } from './Composer.jsx';
import { OutboxKeeper } from './OutboxKeeper.js';

jest.mock('../services/chatApi.js');

const Chat = () => (
  <>
    <OutboxKeeper />
    <Composer threadId="team~owls" />
  </>
);

afterEach(() => jest.useRealTimers());

test('a message that fails while the phone counts as online goes again by itself, until it arrives', async () => {
  postMessage.mockRejectedValueOnce(new Refusal('refusal.unreachable'));
  await renderScreen(Chat, { services: { newId: () => 'message', media: { accepts: { kinds: [] } } } });
  jest.useFakeTimers();
  await fireEvent.changeText(screen.getByLabelText('Message'), 'Running late');
  await fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(postMessage).toHaveBeenCalledTimes(1);

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(postMessage).toHaveBeenCalledTimes(2);
});
