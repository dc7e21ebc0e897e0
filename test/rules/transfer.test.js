import { importFile } from '../../dev/builders/transfer.js';
import { rulesTable, serverOwned } from './support/rulesTable.js';

async function arrange({ team }, server) {
  await importFile(team, 'roster', 'Name,Born\nMia Berg,2016-05-30');
  const [details] = await server.readAll('spotDetails', 'teamId', team.id);
  return { details };
}

rulesTable(arrange, [
  ...serverOwned('spotDetails', ['coach', 'admin'], ({ details }) => `spotDetails/${details.id}`),
  [
    "spotDetails: list the team's",
    ['coach', 'admin'],
    (db, { team }) => db.collection('spotDetails').where('teamId', '==', team.id).get(),
  ],
]);
