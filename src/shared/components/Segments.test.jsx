import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/app/renderScreen.jsx';
import { ViewSwitch } from './Segments.jsx';
import { Text } from './Text.jsx';

const OPTIONS = ['List', 'Month', 'Past'].map((value) => ({ value, label: value }));

const Switched = ({ route: { params }, navigation }) => (
  <>
    <ViewSwitch options={OPTIONS} value={params.view} onChange={(view) => navigation.setParams({ view })} />
    <Text>{`Showing ${params.view}`}</Text>
  </>
);

test('a view switch moves before its screen, and both end on the last tap', async () => {
  await renderScreen(Switched, { params: { view: 'List' } });
  for (const name of ['Past', 'Month']) fireEvent.press(screen.getByRole('radio', { name }));
  expect(screen.getByRole('radio', { name: 'Month' })).toBeChecked();
  expect(screen.getByText('Showing List')).toBeOnTheScreen();

  expect(await screen.findByText('Showing Month')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Month' })).toBeChecked();
});
