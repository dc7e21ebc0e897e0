export const clipKeys = {
  clip: (clipId) => ['clips', 'clip', clipId],
  game: (gameId) => ['clips', 'game', gameId],
  ofGame: (gameId, audiences) => ['clips', 'ofGame', gameId, audiences],
  ofPlayer: (spotId, audiences) => ['clips', 'ofPlayer', spotId, audiences],
};
