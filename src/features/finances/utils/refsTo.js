/** How the server's actions name some charges of one team. */
export const refsTo = (charges) => ({ teamId: charges[0].teamId, chargeIds: charges.map(({ id }) => id) });
