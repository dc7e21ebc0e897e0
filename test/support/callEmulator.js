import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { createMockUserToken } from '@firebase/util';
import { portsFrom, PROJECT_ID } from '../../dev/ports.js';

/** `callServer` over HTTP. It does without `fetch`, which Expo's Jest presets replace with a mock. */
export const callEmulatorAs = (uid) => async (name, input) => {
  const [feature, action] = name.split('.');
  const url = `http://127.0.0.1:${portsFrom(process.env.RINKDAY_PORT).functions}/${PROJECT_ID}/us-central1/rinkday-${feature}`;
  const headers = {
    'content-type': 'application/json',
    authorization: `Bearer ${createMockUserToken({ user_id: uid }, PROJECT_ID)}`,
  };
  const response = await new Promise((resolve, reject) =>
    request(url, { method: 'POST', headers }, resolve)
      .on('error', reject)
      .end(JSON.stringify({ data: { action, input } })),
  );
  const { result, error } = await json(response);
  if (error) throw new Error(`${name}: ${error.message}`);
  return result;
};
