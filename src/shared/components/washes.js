/** The background that goes with text of each tone. */
export const WASHES = {
  muted: 'bg-wash',
  good: 'bg-goodWash',
  warning: 'bg-warningWash',
  danger: 'bg-dangerWash',
  accent: 'bg-accentWash',
};
