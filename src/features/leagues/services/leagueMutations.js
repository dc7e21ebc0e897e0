import { useAction } from '@shared/data';

export const useSaveLeague = () => useAction('leagues.save');
export const useRemoveOrganizer = () => useAction('leagues.removeOrganizer');

export const useNameTeam = () => useAction('leagues.nameTeam');
export const useEnterOwnTeam = () => useAction('leagues.enterOwnTeam');
export const useRemoveTeam = () => useAction('leagues.removeTeam');

export const useInviteToLeague = () => useAction('leagues.invite');
export const useWithdrawInvites = () => useAction('leagues.withdrawInvites');
export const useCheckLeagueInvite = () => useAction('leagues.previewInvite');
export const useAcceptLeagueInvite = () => useAction('leagues.acceptInvite');

export const useSaveSeason = () => useAction('leagues.saveSeason');
export const useDeleteSeason = () => useAction('leagues.deleteSeason');
export const useEndSeason = () => useAction('leagues.endSeason');

export const useGenerateSchedule = () => useAction('leagues.generate');
export const useDiscardDraft = () => useAction('leagues.discardDraft');
export const usePublishSchedule = () => useAction('leagues.publish');
export const useUnpublish = () => useAction('leagues.unpublish');

export const useMoveGame = () => useAction('leagues.moveGame');
export const useSwapGames = () => useAction('leagues.swapGames');
export const useFlipSides = () => useAction('leagues.flipSides');
export const usePostponeGame = () => useAction('leagues.postponeGame');
export const useCallOffGame = () => useAction('leagues.callOffGame');

export const useRuleOnSeries = () => useAction('leagues.ruleOnSeries');
export const useReseed = () => useAction('leagues.reseed');
export const useKeepSeeds = () => useAction('leagues.keepSeeds');

export const useSaveArticle = () => useAction('leagues.saveArticle');
export const useDeleteArticle = () => useAction('leagues.deleteArticle');
