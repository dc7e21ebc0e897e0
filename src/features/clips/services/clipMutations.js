import { useAction } from '@shared/data';

export const useEditClip = () => useAction('clips.edit');
export const useRemoveClip = () => useAction('clips.remove');
