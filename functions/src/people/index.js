export { changePeople } from './changePeople.js';
export { readGrantedIds, readRoster } from './readRoster.js';
