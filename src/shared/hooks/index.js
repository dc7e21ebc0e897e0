export { useGoBack } from './useGoBack.js';
export { useMediaUrl } from './useMediaUrl.js';
export { useNewId } from './useNewId.js';
export { useNow } from './useNow.js';
export { useSteadyCallback } from './useSteadyCallback.js';
export { useViewChoice } from './useViewChoice.js';
