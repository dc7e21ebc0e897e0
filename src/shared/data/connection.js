import NetInfo from '@react-native-community/netinfo';
import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';
import { create } from 'zustand';

// Firestore says whether our own server answers, so NetInfo need not probe anyone else's.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const useConnection = create(() => ({ hasNetwork: true, serverAnswers: true }));

/** False with no signal, and also on Wi-Fi that leads nowhere. */
export const useIsOnline = () =>
  useConnection(({ hasNetwork, serverAnswers }) => hasNetwork && serverAnswers);

export const watchNetwork = (db) =>
  NetInfo.addEventListener(({ isConnected }) => {
    const hasNetwork = isConnected !== false;
    const isBack = hasNetwork && !useConnection.getState().hasNetwork;
    useConnection.setState({ hasNetwork });
    // Otherwise Firestore sits out its back-off before it tries again.
    if (isBack) disableNetwork(db).then(() => enableNetwork(db));
  });

export function watchServer(db, uid) {
  const forget = () => useConnection.setState({ serverAnswers: true });
  const stop = onSnapshot(
    doc(db, 'access', uid),
    { includeMetadataChanges: true },
    ({ metadata }) => useConnection.setState({ serverAnswers: !metadata.fromCache }),
    forget,
  );
  return () => {
    stop();
    forget();
  };
}
