export { changePeople } from './changePeople.js';
export { parsePhone } from './parsePhone.js';
export { readGrantedIds, readRoster, teamAndRoster } from './readRoster.js';
