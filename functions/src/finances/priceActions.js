import { PRICE_ITEM_LIMIT, priceItemSchema, Refusal, systemPriceSchema } from '@rinkday/domain';
import { readDoc, requireThat, reviseDoc } from '../core/index.js';
import { systemPriceId, withdrawSuggestions } from './suggestions.js';
import { treasurerAction } from './treasurerAction.js';

async function requireRoomOnList({ db }, teamId) {
  const items = await db.collection('priceItems').where('teamId', '==', teamId).count().get();
  if (items.data().count >= PRICE_ITEM_LIMIT) {
    throw new Refusal('finances:refusal.listFull', { params: { limit: PRICE_ITEM_LIMIT } });
  }
}

async function savePriceItem(context, { teamId, priceItemId, name, amountMinor }) {
  await reviseDoc(context.db.doc(`priceItems/${priceItemId}`), async (item) => {
    if (item) requireThat(item.teamId === teamId);
    else await requireRoomOnList(context, teamId);
    return { teamId, kind: 'custom', systemCode: null, name, amountMinor };
  });
}

async function removePriceItem({ db }, { teamId, priceItemId }) {
  const ref = db.doc(`priceItems/${priceItemId}`);
  const item = await readDoc(ref);
  if (!item) return;
  requireThat(item.teamId === teamId);
  await ref.delete();
}

async function setSystemPrice({ db, now }, { teamId, systemCode, amountMinor }) {
  const schedule = systemCode === 'birthday' && { nextCheckAt: now };
  await reviseDoc(db.doc(`priceItems/${systemPriceId(teamId, systemCode)}`), (item) =>
    item ? { amountMinor } : { teamId, kind: 'system', systemCode, name: null, amountMinor, ...schedule },
  );
}

async function clearSystemPrice(context, { teamId, systemCode }) {
  await context.db.doc(`priceItems/${systemPriceId(teamId, systemCode)}`).delete();
  await withdrawSuggestions(context, teamId, (suggestion) => suggestion.systemCode === systemCode);
}

export const priceActions = {
  savePriceItem: treasurerAction(priceItemSchema, savePriceItem),
  removePriceItem: treasurerAction(
    priceItemSchema.pick({ teamId: true, priceItemId: true }),
    removePriceItem,
  ),
  setSystemPrice: treasurerAction(systemPriceSchema, setSystemPrice),
  clearSystemPrice: treasurerAction(
    systemPriceSchema.pick({ teamId: true, systemCode: true }),
    clearSystemPrice,
  ),
};
