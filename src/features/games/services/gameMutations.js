import { useAction } from '@shared/data';

export const useSetGameRules = () => useAction('games.setRules');
export const useSetScorekeeper = () => useAction('games.setScorekeeper');
export const useSetLocked = () => useAction('games.setLocked');
export const useChooseSheet = () => useAction('games.chooseSheet');
