import { readFileSync } from 'node:fs';

/** What planTour.js wrote: a list of `{ who, stage, id, email, paths }`. */
export const tour = JSON.parse(readFileSync('.local/tour.json', 'utf8'));

export const DEAD_END = /^(Nothing to see here|That didn't load|Rinkday hit the boards|You're offline)$/;
