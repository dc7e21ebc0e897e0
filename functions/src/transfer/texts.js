import { createTexts } from '../core/index.js';

export const t = createTexts({
  undecided: 'TBD',
});
