import { Platform } from 'react-native';
import { deviceCalendar } from './deviceCalendar.js';

// expo-calendar's own JavaScript runs here. Only the native module beneath it is a mock.
jest.mock('expo-calendar/legacy', () => {
  globalThis.expo.modules.ExpoCalendar = {
    getCalendarPermissionsAsync: jest.fn(),
    requestCalendarPermissionsAsync: jest.fn(),
    getDefaultCalendarAsync: jest.fn(),
    getCalendarsAsync: jest.fn(),
    getEventByIdAsync: jest.fn(),
    deleteEventAsync: jest.fn(),
    saveEventAsync: jest.fn(async () => 'entry'),
  };
  return jest.requireActual('expo-calendar/legacy');
});
const native = globalThis.expo.modules.ExpoCalendar;

const ENTRY = {
  title: 'Ice Owls: Practice',
  startDate: '2027-10-06T01:00:00.000Z',
  endDate: '2027-10-06T02:15:00.000Z',
  timeZone: 'America/Toronto',
  location: 'Larch Arena',
  notes: '',
};
const WRITABLE = { allowsModifications: true, isVisible: true };

function onPhone(system, methods) {
  jest.replaceProperty(Platform, 'OS', system);
  Object.values(native).forEach((method) => method.mockClear());
  Object.entries(methods).forEach(([name, method]) => native[name].mockImplementation(method));
}

const saved = () => native.saveEventAsync.mock.calls.map(([details]) => details);

test('Acceptance 4, calendar sync: with permission, an iPhone gets the event in its default calendar', async () => {
  onPhone('ios', {
    requestCalendarPermissionsAsync: async () => ({ granted: true }),
    getDefaultCalendarAsync: async () => ({ id: 'home' }),
  });
  expect(await deviceCalendar.requestAccess()).toBe(true);
  expect(await deviceCalendar.add(ENTRY)).toBe('entry');
  expect(saved()).toEqual([{ ...ENTRY, calendarId: 'home' }]);
});

test('checking the permission does not ask for it', async () => {
  onPhone('ios', { getCalendarPermissionsAsync: async () => ({ granted: false }) });
  expect(await deviceCalendar.hasAccess()).toBe(false);
  expect(native.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('Android uses the primary calendar among those it can write to, and says when there is none', async () => {
  const holidays = { id: 'holidays', isPrimary: true, isVisible: true, allowsModifications: false };
  const calendars = [holidays, { ...WRITABLE, id: 'work' }, { ...WRITABLE, id: 'own', isPrimary: true }];
  onPhone('android', { getCalendarsAsync: async () => calendars });
  await deviceCalendar.add(ENTRY);
  expect(saved()).toEqual([{ ...ENTRY, calendarId: 'own' }]);

  onPhone('android', { getCalendarsAsync: async () => [holidays] });
  await expect(deviceCalendar.add(ENTRY)).rejects.toThrow('events:refusal.noPhoneCalendar');
});

test.each(['ios', 'android'])(
  "an update on %s changes the same entry and keeps the user's alarm",
  async (system) => {
    const alarms = [{ relativeOffset: -60 }];
    onPhone(system, { getEventByIdAsync: async (id) => ({ id, alarms }) });
    expect(await deviceCalendar.update('entry', ENTRY)).toBe(true);
    expect(saved()).toEqual([{ ...ENTRY, alarms, id: 'entry' }]);
  },
);

test.each([
  ['ios', 'ERR_EVENT_NOT_FOUND'],
  ['android', 'E_EVENT_NOT_FOUND'],
])('an entry that the user deleted on %s is not brought back', async (system, code) => {
  onPhone(system, { getEventByIdAsync: () => Promise.reject({ code }) });
  expect(await deviceCalendar.update('entry', ENTRY)).toBe(false);
  expect(saved()).toEqual([]);
});

test('an entry is removed, unless it is gone already', async () => {
  onPhone('android', {
    getEventByIdAsync: async (id) =>
      id === 'entry' ? { id } : Promise.reject({ code: 'E_EVENT_NOT_FOUND' }),
  });
  await deviceCalendar.remove('gone');
  await deviceCalendar.remove('entry');
  expect(native.deleteEventAsync.mock.calls.map(([{ id }]) => id)).toEqual(['entry']);
});

test('any other failure is not taken for a deleted entry', async () => {
  onPhone('ios', { getEventByIdAsync: () => Promise.reject(new Error('Store is locked')) });
  await expect(deviceCalendar.update('entry', ENTRY)).rejects.toThrow('Store is locked');
});
