export const financeKeys = {
  kitty: (teamId) => ['finances', 'kitty', teamId],
  ledger: (teamId, category) => ['finances', 'ledger', teamId, { category }],
  priceList: (teamId) => ['finances', 'priceList', teamId],
  paymentDetails: (teamId) => ['finances', 'paymentDetails', teamId],
  suggestions: (teamId) => ['finances', 'suggestions', teamId],
  charge: (chargeId) => ['finances', 'charge', chargeId],
  teamCharges: (filter) => ['finances', 'teamCharges', filter],
  reportedCharges: (teamId) => ['finances', 'reportedCharges', teamId],
  openCharges: (spotIds) => ['finances', 'openCharges', spotIds],
  closedCharges: (spotIds) => ['finances', 'closedCharges', spotIds],
};
