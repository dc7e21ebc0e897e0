import { screen, userEvent, waitForElementToBeRemoved } from '@testing-library/react-native';
import { renderScreen } from '../../../../../test/app/renderScreen.jsx';
import { OnboardingScreen } from './OnboardingScreen.jsx';

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function locate(findCity) {
  const services = await renderScreen(OnboardingScreen, { services: { location: { findCity } } });
  await press('Use my location');
  return services;
}

test('the phone fills in the city, and a child’s birth date can be taken back unsent', async () => {
  const { callServer } = await locate(async () => ({ granted: true, city: 'Oulu' }));
  expect(await screen.findByDisplayValue('Oulu')).toBeOnTheScreen();
  await userEvent.paste(screen.getByLabelText('Full name'), 'Camille Tran');
  await userEvent.paste(screen.getByLabelText('Birth date'), `9 May ${new Date().getFullYear() - 9}`);
  await press('Hit the ice');
  await press('Change the date');
  expect(callServer).not.toHaveBeenCalled();
});

test('a location that comes late does not replace a typed city', async () => {
  let answer;
  await locate(() => new Promise((resolve) => (answer = resolve)));
  await userEvent.paste(screen.getByLabelText('City'), 'Kempele');
  answer({ granted: true, city: 'Oulu' });
  await waitForElementToBeRemoved(() => screen.getByText('Finding your city…'));
  expect(screen.getByLabelText('City')).toHaveDisplayValue('Kempele');
});

test.each([
  ['is denied', async () => ({ granted: false, city: null }), /Location is off/],
  ['fails', () => Promise.reject(new Error('No fix')), /Couldn't find your city/],
])('when the location %s, the user is told to type the city', async (_title, findCity, message) => {
  await locate(findCity);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});
