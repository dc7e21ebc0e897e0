export { sessionQueries } from './sessionQueries.js';
export { SessionContext, SessionProvider, useSession } from './SessionProvider.js';
export { useDeviceStore } from './useDeviceStore.js';
export { useFamily } from './useFamily.js';
export { useProfile } from './useProfile.js';
