import { createTexts } from '../core/index.js';

export const t = createTexts({
  scorekeeperNamed: 'You are the scorekeeper for {{home}} vs {{away}}',
  sheetSetAside: 'Two phones scored {{home}} vs {{away}}. Both sheets are kept, and one counts',
  gameUnfinished: '{{home}} vs {{away}} is still live. Finish its scoring, so that the result counts',
  sheetChosen: 'Another scoresheet now counts for {{home}} vs {{away}}',
});
