/** How the server's actions name some charges of one team. */
export const refsTo = (charges) => ({ teamId: charges[0].teamId, chargeIds: charges.map(({ id }) => id) });

/** The same as a screen's params, which must fit in a link. */
export function paramsFor(charges) {
  const { teamId, chargeIds } = refsTo(charges);
  return { teamId, chargeIds: chargeIds.join(',') };
}
