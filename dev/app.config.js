import release from '../app.config.js';

// Expo Go and the browser use none of the release's native settings.
const { android, ios, icon, plugins, ...common } = release;

export default { ...common, platforms: ['ios', 'android', 'web'] };
