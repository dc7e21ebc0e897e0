export { changePeople } from './changePeople.js';
export { readRoster } from './readRoster.js';
