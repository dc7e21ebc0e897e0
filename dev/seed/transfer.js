import { importFile } from '../builders/transfer.js';

/** Brings in the parents of some Owlets, so that their admin has details to see and invites to send. */
export async function seedTransfer(_server, { teams }) {
  const year = new Date().getFullYear() - 11;
  const file = `Name,Number,Born,Parent,Parent e-mail,Parent phone
Milo Park,30,${year}-02-17,Joon Park,joon.park@rinkday.test,+1 416 555 0130
Nina Holt,2,${year}-06-23,Greta Holt,greta.holt@rinkday.test,
Arlo Beck,5,${year}-09-30,Tess Beck,tess.beck@rinkday.test,+1 416 555 0105`;
  await importFile(teams.owlets, 'roster', file);
}
