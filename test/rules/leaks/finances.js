import { chargeMembers, manageKitty, recordPayment } from '../../../dev/builders/finances.js';

export async function exercise({ team, hidden, child, guardian, leaver, external }) {
  const chargeIds = await chargeMembers(team, [hidden, child, leaver, external]);
  await manageKitty(team, 'remind');
  const answers = await Promise.all(
    [hidden, guardian, leaver, external].map((payer, index) =>
      payer.call('finances.reportPayment', { teamId: team.id, chargeIds: [chargeIds[index]], method: 'qr' }),
    ),
  );
  await recordPayment(team, chargeIds);
  return answers.at(-1);
}
