export * from './amounts.js';
export * from './charge.js';
export * from './ledger.js';
export * from './occasions.js';
export * from './paymentCodes.js';
export * from './paymentDetails.js';
export * from './priceList.js';
export * from './typedAmount.js';
