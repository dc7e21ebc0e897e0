import { randomUUID } from 'node:crypto';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { difference } from 'es-toolkit/array';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { App } from '@app/App.js';
import { deviceServices } from '@app/deviceServices.js';
import { appNavigation } from '@app/navigation/linking.js';
import { routes } from '@app/navigation/routes.js';
import { useDeviceStore } from '@shared/session';
import { portsFrom, PROJECT_ID } from '../../dev/ports.js';
import { showLink, showsLink, stateAt } from '../../dev/showLink.js';
import { createLocalMediaStore } from '../../dev/standIns/localMediaStore.js';
import { phoneShelf } from '../../dev/standIns/phoneShelf.js';
import { silentPush } from '../../dev/standIns/silentPush.js';
import { applyNativeStyles } from '../app/nativeStyles.js';
import { callEmulatorAs } from '../support/callEmulator.js';
import { DEAD_END, tour } from './tour.js';

// The real one reads the scheme from the native build.
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), createURL: () => 'rinkday://' }));

jest.setTimeout(400_000);
applyNativeStyles();

const PATIENCE = { timeout: 30_000, interval: 100 };

/** The phone's own adapters, on Expo's mocks and the emulators. */
function servicesFor({ id }, app) {
  const db = getFirestore(app);
  connectFirestoreEmulator(db, '127.0.0.1', portsFrom(process.env.RINKDAY_PORT).firestore, {
    mockUserToken: id && { user_id: id },
  });
  return {
    ...deviceServices,
    newId: randomUUID,
    db,
    auth: { watch: (listener) => void listener(id) },
    callServer: callEmulatorAs(id),
    push: silentPush,
    media: createLocalMediaStore({ ...deviceServices, shelf: phoneShelf }),
    serverSendsSms: true,
    crashReporter: { report: console.error },
  };
}

test('the tour leads to every screen', () => {
  const toured = tour.flatMap(({ paths }) => paths).map((path) => stateAt(path).routes.at(-1).name);
  // Each sign-in of the tour passes through Starting.
  expect(
    difference(
      routes.map(({ name }) => name),
      toured,
    ),
  ).toEqual(['Starting']);
});

test.each(tour)('every screen of the $who renders', async (person) => {
  const app = initializeApp({ projectId: PROJECT_ID }, person.who);
  useDeviceStore.setState({ uid: null });
  await renderAsync(<App services={servicesFor(person, app)} />);
  await waitFor(
    () => expect(appNavigation.getCurrentRoute().name).toMatch(person.id ? /Home|Onboarding/ : /Welcome/),
    PATIENCE,
  );

  for (const path of person.paths) {
    await act(async () => showLink(path, person.stage));
    await waitFor(
      () => expect([path, screen.queryAllByLabelText('Loading').length]).toEqual([path, 0]),
      PATIENCE,
    );
    expect([path, showsLink(path, person.stage)]).toEqual([path, true]);
    expect([path, screen.queryAllByText(DEAD_END).length]).toEqual([path, 0]);
  }

  await screen.unmountAsync();
  await deleteApp(app);
});
