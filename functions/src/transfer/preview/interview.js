import { rowProblem } from './remarks.js';

/** Collects what a file leaves open. Each question is asked once, however many rows raise it. */
export function createInterview(answers) {
  const questions = [];

  /** The answer, or else undefined. `describe()` gives the question's `{ choices, params }`. */
  function ask(id, describe) {
    if (answers[id] === undefined && !questions.some((question) => question.id === id))
      questions.push({ id, params: {}, ...describe() });
    return answers[id];
  }

  /** The same, for a row that cannot be read without the answer. */
  function insist(id, describe) {
    const answer = ask(id, describe);
    if (answer === undefined) throw rowProblem('waiting');
    return answer;
  }

  return { answers, questions, ask, insist };
}
