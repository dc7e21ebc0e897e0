import { screen, userEvent } from '@testing-library/react-native';
import { Text } from '@shared/components';
import { renderScreen } from '../../test/app/renderScreen.jsx';
import { CrashBoundary } from './CrashBoundary.jsx';

test('a crash is reported, and the user can try again', async () => {
  // React logs every error that a boundary catches.
  console.error.mockImplementation(() => {});
  const crashReporter = { report: jest.fn() };
  const fault = { error: new Error('Broken') };
  function Fragile() {
    if (fault.error) throw fault.error;
    return <Text>Mended</Text>;
  }

  await renderScreen(() => (
    <CrashBoundary crashReporter={crashReporter}>
      <Fragile />
    </CrashBoundary>
  ));
  expect(crashReporter.report).toHaveBeenCalledWith(fault.error);

  fault.error = null;
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});
