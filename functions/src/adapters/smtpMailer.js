import { once } from 'es-toolkit';
import { createTransport } from 'nodemailer';

/** `readSettings` runs at the first mail, because secrets cannot be read while functions load. */
export function createSmtpMailer(readSettings) {
  const transport = once(() => {
    const { url, from } = readSettings();
    return createTransport(url, { from });
  });
  return {
    // Plain text only, so nothing a user typed can become markup.
    send: ({ to, subject, text }) => transport().sendMail({ to, subject, text }),
  };
}
