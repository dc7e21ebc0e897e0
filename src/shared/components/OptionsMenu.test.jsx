import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../test/app/renderScreen.jsx';
import { OptionsMenu } from './OptionsMenu.jsx';

test('a menu is gone before its option runs, and a double tap runs it once', async () => {
  const onPress = jest.fn();
  await renderScreen(() => <OptionsMenu title="Event" options={[{ label: 'Remind', onPress }]} />);
  fireEvent.press(screen.getByRole('button', { name: 'More options' }));
  const option = await screen.findByRole('button', { name: 'Remind' });

  fireEvent.press(option);
  expect(screen.queryByRole('button', { name: 'Remind' })).toBeNull();
  expect(onPress).not.toHaveBeenCalled();
  fireEvent.press(option);

  await waitFor(() =>
    expect(screen.queryByText('Remind', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
  expect(onPress).toHaveBeenCalledTimes(1);
});
