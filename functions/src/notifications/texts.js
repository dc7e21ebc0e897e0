import { createTexts } from '../core/index.js';

export const t = createTexts({
  mailBody: '{{text}}\n\nOpen in Rinkday: {{link}}\n\nYou can turn these e-mails off in Settings.',
});
