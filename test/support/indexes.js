import { readFileSync } from 'node:fs';
import { fromRoot } from '../../dev/backend/paths.js';

const signatureOf = ({ collectionGroup, queryScope, fields }) =>
  [
    collectionGroup,
    queryScope,
    ...fields.map((field) => `${field.fieldPath}:${field.order ?? field.arrayConfig}`),
  ].join();

/** The indexes that the emulator says a project's queries have needed, as firestore.indexes.json spells them. */
export async function readNeededIndexes(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  if (!response.ok) throw new Error(`The emulator gave no index report: ${await response.text()}`);
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: index.name.match(/collectionGroups\/([^/]+)/)[1],
    queryScope: index.queryScope,
    fields: index.fields.filter((field) => field.fieldPath !== '__name__'),
  }));
}

/** The emulator runs any query, but production refuses one whose index is missing. */
export function requireDeclared(neededIndexes) {
  const { indexes, fieldOverrides } = JSON.parse(readFileSync(fromRoot('firestore.indexes.json'), 'utf8'));
  const overrides = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: kinds }) =>
    kinds.map(({ queryScope, ...kind }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...kind }],
    })),
  );
  const declared = new Set([...indexes, ...overrides].map(signatureOf));
  const isAutomatic = ({ queryScope, fields }) => fields.length <= (queryScope === 'COLLECTION' ? 1 : 0);
  const missing = neededIndexes.filter((index) => !isAutomatic(index) && !declared.has(signatureOf(index)));
  if (missing.length > 0) {
    throw new Error(
      `firestore.indexes.json lacks:\n${missing.map((index) => JSON.stringify(index)).join(',\n')}`,
    );
  }
}
