import { openApp } from './openApp.js';

export const links = { endpoints: { open: openApp } };
