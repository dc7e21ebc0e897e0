export { detailActions, detailListeners } from './spotDetails.js';
export { planRoster } from './planRoster.js';
export { createPlayerReader } from './readPlayers.js';
export { loadRoster, writeRoster } from './storeRoster.js';
