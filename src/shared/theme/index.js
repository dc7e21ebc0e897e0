export * from './tokens.js';
export { teamPaint } from './teamPaint.js';
export { ColorScope, ThemeRoot, useColors, useScheme } from './ThemeRoot.jsx';
