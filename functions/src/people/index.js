export { changePeople } from './changePeople.js';
export { readGrantedIds, readRoster, teamAndRoster } from './readRoster.js';
