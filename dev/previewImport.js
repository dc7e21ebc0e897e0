import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { IMPORT_FIELDS, importAnswersSchema, Refusal, timeZoneField } from '@rinkday/domain';
import { camelCase, kebabCase, mapKeys, omit } from 'es-toolkit';
import { createTexts } from '../functions/src/core/index.js';
import { readImport } from '../functions/src/transfer/readImport.js';

const USAGE = `Usage: node dev/previewImport.js roster|schedule FILE --team NAME --zone ZONE [answers]

Prints what the file would add to an empty team. Each open question names the flag that answers it:
  --sheet NAME                       --first-row headings|data
  --columns name,jersey,,email       one field for each column, blank to ignore it
  --date-order dayFirst|monthFirst   --year 2027
  --clock am|pm                      --our-team NAME
  --untyped practice|game|friendly|tournament|camp|skip`;

const t = createTexts(
  JSON.parse(readFileSync(new URL('../src/features/transfer/locales/en.json', import.meta.url))),
);
const inWords = ({ reason, params }) => t(reason.replace('transfer:', ''), { ...params });
const print = (result) => console.log(JSON.stringify(result, null, 2));

function readCommandLine() {
  const flags = ['team', 'zone', ...Object.keys(importAnswersSchema.shape).map(kebabCase)];
  const options = Object.fromEntries(flags.map((flag) => [flag, { type: 'string' }]));
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const [kind, file] = positionals;
  const { team, zone, columns, ...given } = mapKeys(values, (_, flag) => camelCase(flag));
  if (!Object.hasOwn(IMPORT_FIELDS, kind) || !file || !team)
    throw new Error('Name the kind, the file and the team.');
  if (!timeZoneField.safeParse(zone).success) throw new Error('--zone takes a name such as America/Toronto.');

  const answers = importAnswersSchema.safeParse({
    ...given,
    columns: columns?.split(',').map((field) => field.trim() || null),
  });
  if (answers.error)
    throw new Error(`--${kebabCase(answers.error.issues[0].path[0])} does not take that value.`);
  return { kind, bytes: readFileSync(file), answers: answers.data, team: { name: team, timeZone: zone } };
}

async function printPreview(request) {
  const { previewAgainst } = await readImport({ ...request, now: new Date().toISOString(), isAdmin: true });
  const preview = omit(previewAgainst([]), ['fingerprint']);
  print({
    ...preview,
    questions: preview.questions.map(({ id, params, choices }) => ({
      id,
      question: `${t(`question.${id}.title`, params)} ${t(`question.${id}.text`, params)}`,
      flag: `--${kebabCase(id)}`,
      choices,
    })),
    remarks: preview.remarks.map(inWords),
    rows: preview.rows.map(({ row, action, remarks, ...rest }) => ({
      row,
      action,
      ...rest,
      remarks: remarks.map(inWords),
    })),
  });
}

let request;
try {
  request = readCommandLine();
} catch (error) {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exit(2);
}

await printPreview(request).catch((error) => {
  if (!(error instanceof Refusal)) throw error;
  print({ refusal: error.reason, message: inWords(error) });
  process.exitCode = 1;
});
