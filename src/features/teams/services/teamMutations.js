import { useAction } from '@shared/data';

export const useCreateTeam = () => useAction('teams.create');
export const useUpdateTeam = () => useAction('teams.update');
export const useSetArchived = () => useAction('teams.setArchived');
export const useLeaveTeam = () => useAction('teams.leave');

export const useAddSpot = () => useAction('teams.addSpot');
export const useUpdateSpot = () => useAction('teams.updateSpot');
export const useRemoveSpot = () => useAction('teams.removeSpot');
export const useRestoreSpot = () => useAction('teams.restoreSpot');
export const useUnlinkSpot = () => useAction('teams.unlinkSpot');

export const useInvite = () => useAction('teams.invite');
export const useResendInvite = () => useAction('teams.resendInvite');
export const useRevokeInvite = () => useAction('teams.revokeInvite');
export const useOpenTeamLink = () => useAction('teams.openTeamLink');
export const useCloseTeamLink = () => useAction('teams.closeTeamLink');

export const useCheckInvite = () => useAction('teams.previewInvite');
export const useRedeemInvite = () => useAction('teams.redeemInvite');
export const useAnswerJoinRequest = () => useAction('teams.answerJoinRequest');
export const useWithdrawJoinRequest = () => useAction('teams.withdrawJoinRequest');
