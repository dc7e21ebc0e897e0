import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/app/renderScreen.jsx';
import { DaySheet } from './DaySheet.jsx';
import { TimeSheet } from './TimeSheet.jsx';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1, timeZone: 'America/Toronto' }],
}));

async function pickedWith(Picker, props, ...taps) {
  const pick = jest.fn();
  await renderScreen(() => <Picker title="When" pick={pick} close={() => {}} {...props} />);
  for (const name of taps) await userEvent.press(await screen.findByRole(/radio|button/, { name }));
  await waitFor(() => expect(pick).toHaveBeenCalled());
  return pick.mock.calls.flat();
}

test.each([
  [null, ['9 PM', ':45'], '21:45'],
  ['06:30', ['12 AM'], '00:30'],
  ['00:00', ['A minute earlier'], '23:59'],
  ['19:05', ['A minute later', 'A minute later'], '19:07'],
])('on a 12-hour phone, %s and %j give %s', async (value, taps, time) => {
  expect(await pickedWith(TimeSheet, { value }, ...taps, 'Done')).toEqual([time]);
});

test('turning the month picks nothing until a day is tapped', async () => {
  const taps = ['Next month', 'Next month', 'Tuesday 29 February'];
  expect(await pickedWith(DaySheet, { value: '1999-12-31' }, ...taps)).toEqual(['2000-02-29']);
});

test('neither a day of the month being left nor a second day is picked', async () => {
  const [pick, close] = [jest.fn(), jest.fn()];
  await renderScreen(() => <DaySheet title="When" value="1999-12-31" pick={pick} close={close} />);
  const tap = (name) => fireEvent.press(screen.getByLabelText(name, { includeHiddenElements: true }));
  ['Next month', 'Monday 20 December'].forEach(tap);
  await screen.findByLabelText('Monday 17 January');
  ['Monday 17 January', 'Tuesday 18 January'].forEach(tap);

  await waitFor(() => expect(close).toHaveBeenCalled());
  expect(pick.mock.calls).toEqual([['2000-01-17']]);
});

test('a birth date is found by its year and month', async () => {
  const taps = ['1988', 'Mar', 'Monday 14 March'];
  expect(await pickedWith(DaySheet, { value: null, isLongAgo: true }, ...taps)).toEqual(['1988-03-14']);
});
