import { zodResolver } from '@hookform/resolvers/zod';
import { problem, readProblem } from '@rinkday/domain';
import { flattenObject } from 'es-toolkit/object';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { describeError, isUnexpected } from '../libs/errors.js';
import { i18n } from '../libs/i18n.js';
import { useServices } from '../libs/services.js';

export function describeProblem(message) {
  const { reason, params } = readProblem(message);
  return i18n.t(reason, params);
}

/**
 * react-hook-form, checked by the schema that the server uses too. `form.submit()` gives `onSubmit` the clean
 * values, and its result goes to `onDone`, unless it is `false`, which means the user thought better of it.
 * A refusal shows beside its field, or else as `form.failure`, and what was typed stays.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit, onDone }) {
  const { crashReporter } = useServices();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [failure, setFailure] = useState(null);
  const [shownFields] = useState(() => new Set());
  const progress = useRef('editing');
  const unfinished = useRef(null);

  async function send(values) {
    try {
      const result = await onSubmit(values);
      if (result === false) return;
      progress.current = 'saved';
      form.reset(form.getValues());
      await onDone?.(result, values);
    } catch (error) {
      if (isUnexpected(error)) crashReporter.report(error);
      if (!shownFields.has(error.field)) return setFailure(describeError(error));
      form.setError(error.field, { message: problem(error.reason, error.params) }, { shouldFocus: true });
    }
  }

  // A problem with no field on screen would otherwise stop the form without a word.
  function showHiddenProblem(errors) {
    const hidden = Object.entries(flattenObject(errors)).find(
      ([path]) => path.endsWith('.message') && !shownFields.has(path.replace(/(\.root)?\.message$/, '')),
    );
    if (hidden) setFailure(describeProblem(hidden[1]));
  }

  async function submit() {
    if (progress.current !== 'editing') return;
    progress.current = 'sending';
    setFailure(null);
    try {
      const [{ status }] = await Promise.allSettled([unfinished.current]);
      if (status === 'fulfilled') await form.handleSubmit(send, showHiddenProblem)();
    } finally {
      progress.current = 'editing';
    }
  }

  /** Holds a submit back until a field's own work, such as an upload, has succeeded. */
  function waitFor(work) {
    unfinished.current = work;
    return work.finally(() => (unfinished.current = null));
  }

  return { ...form, submit, failure, shownFields, waitFor, wasJustSaved: () => progress.current === 'saved' };
}
