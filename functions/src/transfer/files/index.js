export { readRecords } from './readRecords.js';
