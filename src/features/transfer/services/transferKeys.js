export const transferKeys = {
  details: (teamId) => ['transfer', 'details', teamId],
};
