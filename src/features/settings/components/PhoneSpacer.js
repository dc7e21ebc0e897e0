import { noop } from 'es-toolkit/function';
import { useEffect } from 'react';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';

/** Version 0.1.0 stored no spaced form of a number, and only the server can make one. A failure waits for the next start. */
export function PhoneSpacer() {
  const { callServer } = useServices();
  const { phone, spacedPhone } = useSession().user;

  useEffect(() => {
    if (phone && !spacedPhone) callServer('accounts.spacePhone').catch(noop);
  }, [callServer, phone, spacedPhone]);

  return null;
}
