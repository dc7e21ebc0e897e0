export const clipKeys = {
  game: (gameId) => ['clips', 'game', gameId],
  ofGame: (gameId, audiences) => ['clips', 'ofGame', gameId, audiences],
  ofPlayer: (spotId, audiences) => ['clips', 'ofPlayer', spotId, audiences],
};
