import strings from './locales/en.json';
import { ChargeScreen } from './screens/Charge/ChargeScreen.jsx';
import { ChargeFormScreen } from './screens/ChargeForm/ChargeFormScreen.jsx';
import { EntryFormScreen } from './screens/EntryForm/EntryFormScreen.jsx';
import { LedgerScreen } from './screens/Ledger/LedgerScreen.jsx';
import { MyChargesScreen } from './screens/MyCharges/MyChargesScreen.jsx';
import { PayScreen } from './screens/Pay/PayScreen.jsx';
import { PaymentDetailsScreen } from './screens/PaymentDetails/PaymentDetailsScreen.jsx';
import { PaymentFormScreen } from './screens/PaymentForm/PaymentFormScreen.jsx';
import { PriceFormScreen } from './screens/PriceForm/PriceFormScreen.jsx';
import { PriceListScreen } from './screens/PriceList/PriceListScreen.jsx';
import { TeamChargesScreen } from './screens/TeamCharges/TeamChargesScreen.jsx';

export { FinancesTab } from './components/FinancesTab.jsx';
export { OpenChargesTile } from './components/OpenChargesTile.jsx';

export const financesFeature = {
  name: 'finances',
  strings,
  routes: [
    { name: 'MyCharges', path: 'charges', component: MyChargesScreen },
    { name: 'Charge', path: 'charges/:chargeId', component: ChargeScreen },
    { name: 'Pay', path: 'teams/:teamId/pay', component: PayScreen },
    { name: 'TeamCharges', path: 'teams/:teamId/charges', component: TeamChargesScreen },
    { name: 'MemberCharges', path: 'teams/:teamId/players/:spotId/charges', component: TeamChargesScreen },
    { name: 'NewCharge', path: 'teams/:teamId/new-charge', component: ChargeFormScreen },
    { name: 'RecordPayment', path: 'teams/:teamId/record-payment', component: PaymentFormScreen },
    { name: 'Ledger', path: 'teams/:teamId/ledger', component: LedgerScreen },
    { name: 'NewLedgerEntry', path: 'teams/:teamId/new-entry', component: EntryFormScreen },
    { name: 'PriceList', path: 'teams/:teamId/prices', component: PriceListScreen },
    { name: 'PriceItem', path: 'teams/:teamId/prices/item', component: PriceFormScreen },
    { name: 'PaymentDetails', path: 'teams/:teamId/payment-details', component: PaymentDetailsScreen },
  ],
};
