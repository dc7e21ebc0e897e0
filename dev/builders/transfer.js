/** What the app sends for a file, given as text or bytes. */
export const importInput = (team, kind, file, answers = {}) => ({
  teamId: team.id,
  kind,
  content: Buffer.from(file).toString('base64'),
  answers,
});

/** Previews and confirms. Returns the preview, with the counts that were `written`. */
export async function importFile(team, kind, file, { by = team.admin, answers } = {}) {
  const input = importInput(team, kind, file, answers);
  const preview = await by.call('transfer.previewImport', input);
  const written = await by.call('transfer.confirmImport', { ...input, fingerprint: preview.fingerprint });
  return { ...preview, written };
}
