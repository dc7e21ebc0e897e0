export { planSchedule } from './planSchedule.js';
export { createEventReader } from './readEvents.js';
export { loadSchedule, writeSchedule } from './storeSchedule.js';
