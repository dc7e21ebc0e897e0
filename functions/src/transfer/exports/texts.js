import { createTexts } from '../../core/index.js';

// The import knows the roster's and the schedule's words, so that an export can be read back.
// prettier-ignore
export const t = createTexts({
  file: {
    roster: '{{of}} roster', schedule: '{{of}} schedule', stats: '{{of}} stats', ledger: '{{of}} ledger',
    charges: '{{of}} charges', standings: '{{of}} standings', myData: 'My Rinkday data {{day}}',
  },
  column: {
    id: 'Rinkday ID', name: 'Name', jersey: 'Number', position: 'Position', roles: 'Roles', email: 'E-mail',
    phone: 'Phone', birthDate: 'Birth date',
    guardianName: 'Parent 1 name', guardianEmail: 'Parent 1 e-mail', guardianPhone: 'Parent 1 phone',
    secondGuardianName: 'Parent 2 name', secondGuardianEmail: 'Parent 2 e-mail', secondGuardianPhone: 'Parent 2 phone',

    date: 'Date', time: 'Start time', endDate: 'End date', endTime: 'End time', type: 'Type', title: 'Title',
    opponentName: 'Opponent', side: 'Home or away', rink: 'Rink', note: 'Note', status: 'Status',
    goalsFor: 'Goals for', goalsConceded: 'Goals against',

    category: 'Category', amount: 'Amount', balance: 'Balance', currency: 'Currency', payer: 'Paid by', method: 'Method',
    chargeNumber: 'Charge number', paid: 'Paid', open: 'Open', dueDate: 'Due date', lastPaidOn: 'Last payment',

    season: 'Season', competition: 'Competition', games: 'GP', goals: 'G', assists: 'A', points: 'PTS', pim: 'PIM',
    shots: 'SOG', ppg: 'PPG', shg: 'SHG', gamesInNet: 'GP in net', minutes: 'MIN', shotsAgainst: 'SA', saves: 'SV',
    goalsAgainst: 'GA', savePercentage: 'SV%', goalsAgainstAverage: 'GAA', shutouts: 'SO',

    stage: 'Stage', group: 'Group', rank: 'Rank', team: 'Team', gp: 'GP', w: 'W', otw: 'OTW', t: 'T', otl: 'OTL', l: 'L',
    gf: 'GF', ga: 'GA', difference: 'Diff',
  },
  position: { F: 'Forward', D: 'Defence', G: 'Goalie', staff: 'Staff' },
  role: { admin: 'Admin', coach: 'Coach', captain: 'Captain', treasurer: 'Treasurer', goalie: 'Goalie', external: 'External' },
  type: {
    practice: 'Practice', game: 'Game', friendly: 'Friendly', tournament: 'Tournament', camp: 'Camp',
    income: 'Income', expense: 'Expense',
  },
  status: {
    scheduled: 'Scheduled', cancelled: 'Cancelled', reversed: 'Reversed', reversal: 'Reversal',
    open: 'Open', paid: 'Paid', void: 'Void',
  },
  category: {
    charges: 'Member payments', ice: 'Ice time', referees: 'Referees', leagueFees: 'League fees', equipment: 'Equipment',
    travel: 'Travel', social: 'Social', sponsors: 'Sponsors', fundraising: 'Fundraising',
    openingBalance: 'Opening balance', other: 'Other',
  },
  method: { qr: 'QR or transfer', card: 'Card', cash: 'Cash' },
  stage: { regular: 'Regular season', groups: 'Groups', playoffs: 'Playoffs' },
  allGames: 'All games',
  allSeasons: 'All seasons',
  home: 'Home',
  away: 'Away',
  undecided: 'TBD',
  formerPlayer: 'Former player',
});
