export const teamKeys = {
  team: (teamId) => ['teams', 'team', teamId],
  roster: (teamId, asMember) => ['teams', 'roster', teamId, { asMember }],
  invites: (teamId) => ['teams', 'invites', teamId],
  invitePreview: (code) => ['teams', 'invitePreview', code],
  joinRequests: (field, value) => ['teams', 'joinRequests', { [field]: value }],
};
