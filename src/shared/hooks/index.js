export { useGoBack } from './useGoBack.js';
export { useMediaUrl } from './useMediaUrl.js';
export { useNewId } from './useNewId.js';
export { useNow } from './useNow.js';
