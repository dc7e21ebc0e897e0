import { findInMail } from './fixtures.js';

export async function openSettings(phone) {
  await phone.tap(/^Acting profile/);
  await phone.tap('Settings');
}

/** Types, in lower case, the code whose message says that it is to do `purpose`. */
export async function typeCodeSentTo(phone, address, purpose) {
  const code = await findInMail(address, new RegExp(`^.{9}(?= is your Rinkday code to ${purpose})`));
  await phone.type('Code', code.toLowerCase());
}
