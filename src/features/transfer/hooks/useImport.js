import { requireImportSize } from '@rinkday/domain';
import { unionBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { getDocumentAsync } from 'expo-document-picker';
import { useRef, useState } from 'react';
import { describeError, isUnexpected } from '@shared/libs/errors.js';
import { useServices } from '@shared/libs/services.js';
import { toBase64 } from '../services/transferApi.js';
import { useConfirmImport, usePreviewImport } from '../services/transferMutations.js';

const NOT_STARTED = { source: null, answers: {}, asked: [], preview: null, result: null };

/**
 * An import from its `source` (a file, or pasted text), through the server's questions and its `preview`, to
 * the `result`. A step that fails leaves everything as it was, and says why in `failure`.
 */
export function useImport(teamId, kind) {
  const { files, crashReporter } = useServices();
  const previewImport = usePreviewImport();
  const confirmImport = useConfirmImport();
  const [state, setState] = useState(NOT_STARTED);
  const [failure, setFailure] = useState(null);
  const isStepping = useRef(false);

  const inputOf = ({ source, answers }) => ({
    teamId,
    kind,
    ...pick(source, ['content', 'pasted']),
    answers,
  });

  async function step(work) {
    if (isStepping.current) return false;
    isStepping.current = true;
    setFailure(null);
    try {
      await work();
      return true;
    } catch (error) {
      if (isUnexpected(error)) crashReporter.report(error);
      setFailure(describeError(error));
      return false;
    } finally {
      isStepping.current = false;
    }
  }

  async function showPreview(next) {
    const preview = await previewImport.run(inputOf(next));
    setState({ ...next, preview, asked: unionBy(preview.questions, next.asked, ({ id }) => id) });
  }

  async function pickFile() {
    // Phones disagree on the types of .csv and .ics files, so any file can be picked, and the server judges it.
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return;
    const [{ uri, name }] = assets;
    requireImportSize(await files.sizeOf(uri));
    await showPreview({ ...NOT_STARTED, source: { name, content: toBase64(await files.readBytes(uri)) } });
  }

  async function confirm() {
    try {
      const result = await confirmImport.run({ ...inputOf(state), fingerprint: state.preview.fingerprint });
      setState({ ...state, result });
    } catch (error) {
      if (error.reason === 'transfer:refusal.stale') await showPreview(state);
      throw error;
    }
  }

  function answer(id, value) {
    // What was said of one sheet does not hold for another.
    const kept =
      id === 'sheet'
        ? { ...state, answers: {}, asked: state.asked.filter((question) => question.id === id) }
        : state;
    return showPreview({ ...kept, answers: { ...kept.answers, [id]: value } });
  }

  return {
    ...state,
    failure,
    isReading: previewImport.isPending,
    isSaving: confirmImport.isPending,
    pickFile: () => step(pickFile),
    paste: ({ content }) => step(() => showPreview({ ...NOT_STARTED, source: { content, pasted: true } })),
    answer: (id, value) => step(() => answer(id, value)),
    confirm: () => step(confirm),
    startOver: () => step(() => setState({ ...NOT_STARTED, source: state.source })),
  };
}
