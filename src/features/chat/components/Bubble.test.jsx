import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/app/renderScreen.jsx';
import { Bubble } from './Bubble.jsx';

test('a message that is all link can be held, and so reported', async () => {
  const message = { text: 'https://spam.example', attachment: null, sentAt: '2027-10-01T12:00:00.000Z' };
  const onOptions = jest.fn();
  await renderScreen(() => <Bubble message={message} onOptions={onOptions} />);
  await userEvent.longPress(screen.getByRole('link'));
  expect(onOptions).toHaveBeenCalledWith(message);
});
