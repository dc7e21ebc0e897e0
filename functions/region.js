/** Where the functions run. Both release entries read it, so a change needs a deploy and a new build of the app. */
export const REGION = 'us-central1';

export const functionsUrlOf = (projectId) => `https://${REGION}-${projectId}.cloudfunctions.net`;
