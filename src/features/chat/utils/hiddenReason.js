/** Why a message's content is not shown ('author', 'admin', 'moderator' or 'blocked'), or null. */
export const hiddenReason = ({ removedBy, authorId }, blockedIds) =>
  removedBy ?? (blockedIds.includes(authorId) ? 'blocked' : null);
