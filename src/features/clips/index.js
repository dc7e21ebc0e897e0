import strings from './locales/en.json';
import { ClipFormScreen } from './screens/ClipForm/ClipFormScreen.jsx';
import { EditClipScreen } from './screens/EditClip/EditClipScreen.jsx';
import { GameReelScreen, PlayerReelScreen } from './screens/Reel/ReelScreen.jsx';

export { ClipsButton } from './components/ClipsButton.jsx';
export { GameClips } from './components/GameClips.jsx';
export { PlayerClips } from './components/PlayerClips.jsx';
export { useAddClip } from './hooks/useAddClip.js';

export const clipsFeature = {
  name: 'clips',
  strings,
  routes: [
    { name: 'NewClip', path: 'games/:gameId/new-clip', component: ClipFormScreen },
    { name: 'EditClip', path: 'clips/:clipId/edit', component: EditClipScreen },
    { name: 'GameReel', path: 'games/:gameId/clips', component: GameReelScreen },
    { name: 'PlayerReel', path: 'players/:spotId/clips', component: PlayerReelScreen },
  ],
};
