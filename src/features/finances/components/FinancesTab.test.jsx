import { EMPTY_KITTY, newCharge, newTeam, Refusal } from '@rinkday/domain';
import { screen, userEvent } from '@testing-library/react-native';
import { teamKeys } from '@features/teams/services/teamKeys.js';
import { renderScreen } from '../../../../test/app/renderScreen.jsx';
import { financeKeys } from '../services/financeKeys.js';
import { FinancesTab } from './FinancesTab.jsx';

const TEAM = newTeam({
  id: 'owls',
  name: 'Ice Owls',
  abbr: 'OWL',
  currency: 'EUR',
  timeZone: 'Europe/Berlin',
});
const ICE = newCharge({
  id: 'ice',
  teamId: 'owls',
  spotId: 'jules',
  title: 'Ice time',
  amountMinor: 2000,
  currency: 'EUR',
  dueDate: '2020-01-01',
});

const DATA = [
  [teamKeys.roster('owls', true), { id: 'owls', spots: { jules: { name: 'Jules Roy', status: 'active' } } }],
  [financeKeys.kitty('owls'), { ...EMPTY_KITTY, balanceMinor: 50000, owed: { jules: 2000 } }],
  [financeKeys.reportedCharges('owls'), [{ ...ICE, reportedMethod: 'card' }]],
  [financeKeys.openCharges(['jules']), [ICE]],
  [financeKeys.priceList('owls'), [{ id: 'late', kind: 'custom', name: 'Late', amountMinor: 500 }]],
];

const renderAs = (standing, services) =>
  renderScreen(() => <FinancesTab team={TEAM} />, {
    access: { teams: { owls: { level: 'member', roles: [], spots: { dana: 'jules' }, ...standing } } },
    data: DATA,
    services,
  });

const confirmButton = () => screen.getByRole('button', { name: 'Confirm €20.00 from Jules Roy' });

test('a player sees their own charges and the prices, and not the balance', async () => {
  await renderAs({});
  expect(screen.getByText('Overdue')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay €20.00' })).toBeOnTheScreen();
  expect(screen.getByText('Late')).toBeOnTheScreen();
  expect(screen.queryByText('€500.00')).toBeNull();
});

test("an archived team's treasurer reads the books and is offered no change", async () => {
  await renderAs({ roles: ['treasurer'], archived: true });
  expect(screen.getByText('€500.00')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /New charge|Add entry|Confirm|Remind/ })).toEqual([]);
});

test('a slow confirmation shows progress, and a second tap sends nothing more', async () => {
  const callServer = jest.fn(() => new Promise(() => {}));
  await renderAs({ roles: ['treasurer'] }, { callServer });
  await userEvent.press(confirmButton());
  await screen.findByRole('button', { busy: true });
  await userEvent.press(confirmButton());
  expect(callServer.mock.calls).toEqual([
    ['finances.recordPayment', expect.objectContaining({ chargeIds: ['ice'], method: 'card' })],
  ]);
});

test('a confirmation that is refused says why', async () => {
  const callServer = jest.fn().mockRejectedValue(new Refusal('finances:refusal.void'));
  await renderAs({ roles: ['treasurer'] }, { callServer });
  await userEvent.press(confirmButton());
  expect(await screen.findByText('That charge has been voided.')).toBeOnTheScreen();
});
