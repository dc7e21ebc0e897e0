import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { deviceCalendar } from '@features/events';
import { deviceFiles } from '@shared/adapters/deviceFiles.js';
import { deviceLocation } from '@shared/adapters/deviceLocation.js';
import { deviceSharing } from '@shared/adapters/deviceSharing.js';

/** The services that the phone itself provides. */
export const deviceServices = {
  newId: randomUUID,
  calendar: deviceCalendar,
  files: deviceFiles,
  location: deviceLocation,
  sharing: deviceSharing,
  openSettings,
};
