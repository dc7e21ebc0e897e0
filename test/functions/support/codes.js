import { randomUUID } from 'node:crypto';

/** Asks the test server for a code, from a network of its own, and returns the code that was sent. */
export async function codeFor(server, purpose, address) {
  await server.runAction('accounts.requestCode', { purpose, address }, { ip: randomUUID() });
  const { text } = [...server.mails, ...server.texts].findLast(({ to }) => to === address);
  return /^\w{4} \w{4}/.exec(text)[0];
}

/** Resolves to the id of the account that the code opens. */
export async function signInByCode(server, address) {
  const code = await codeFor(server, 'signIn', address);
  const { token } = await server.runAction('accounts.signInWithCode', {
    address,
    code,
    password: 'five-hole-9',
  });
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;
}
