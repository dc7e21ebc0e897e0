import { z } from 'zod';
import { idField, lineField } from '../common/index.js';
import { teamAmountSchema } from './amounts.js';

export const SYSTEM_PRICE_CODES = ['hatTrick', 'shutout', 'birthday'];
export const PRICE_ITEM_LIMIT = 100;

export const priceItemSchema = teamAmountSchema.extend({ priceItemId: idField, name: lineField(60) });

/** A system item is suggested from the moment it has a price. */
export const systemPriceSchema = teamAmountSchema.extend({ systemCode: z.enum(SYSTEM_PRICE_CODES) });
