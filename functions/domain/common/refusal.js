/**
 * A "no" that the user should read. `reason` is a translation key, `params` fills it in,
 * and `field` names the form field that it belongs beside.
 */
export class Refusal extends Error {
  constructor(reason, { params = {}, field = null } = {}) {
    super(reason);
    this.name = 'Refusal';
    this.reason = reason;
    this.params = params;
    this.field = field;
  }
}

/** Zod's messages are strings, so a translation key and its values travel as JSON. */
export const problem = (reason, params = {}) => JSON.stringify({ reason, params });

export const readProblem = (message) => JSON.parse(message);

/** Returns the clean value, or throws the first problem as a Refusal. */
export function parseOrRefuse(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ message, path }] = result.error.issues;
  const { reason, params } = readProblem(message);
  throw new Refusal(reason, { params, field: path.join('.') || null });
}
