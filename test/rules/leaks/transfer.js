import { importFile } from '../../../dev/builders/transfer.js';

// A file that knows all about three members must leave none of it behind.
export async function exercise({ team, hidden, child, leaver, stranger, external }) {
  const lines = [hidden, child, leaver].map(({ displayName, birthDate, email }, index) =>
    [displayName, 61 + index, birthDate, email].join(),
  );
  await importFile(team, 'roster', ['Name,Number,Born,E-mail', ...lines].join('\n'));
  return Promise.all([stranger, external].map((person) => person.call('transfer.exportMyData')));
}
