export const CATEGORY_ICONS = {
  charges: 'account-cash-outline',
  ice: 'skate',
  referees: 'whistle-outline',
  leagueFees: 'trophy-outline',
  equipment: 'hockey-sticks',
  travel: 'bus',
  social: 'glass-mug-variant',
  sponsors: 'handshake-outline',
  fundraising: 'hand-heart-outline',
  openingBalance: 'bank-outline',
  other: 'dots-horizontal-circle-outline',
};
