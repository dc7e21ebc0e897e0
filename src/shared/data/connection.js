import NetInfo from '@react-native-community/netinfo';
import { debounce } from 'es-toolkit/function';
import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';
import { create } from 'zustand';

// Firestore says whether our own server answers, so NetInfo need not probe anyone else's.
NetInfo.configure({ reachabilityShouldRun: () => false });

// A stream that restarts within this time does not flash the offline banner.
const BLIP_MS = 1500;

export const useConnection = create(() => ({ hasNetwork: true, serverAnswers: true }));

/** False with no signal, and also on Wi-Fi that leads nowhere. */
export const useIsOnline = () =>
  useConnection(({ hasNetwork, serverAnswers }) => hasNetwork && serverAnswers);

export const reconnect = (db) => disableNetwork(db).then(() => enableNetwork(db));

export const watchNetwork = (db) =>
  NetInfo.addEventListener(({ isConnected }) => {
    const hasNetwork = isConnected !== false;
    const isBack = hasNetwork && !useConnection.getState().hasNetwork;
    useConnection.setState({ hasNetwork });
    // Otherwise Firestore sits out its back-off before it tries again.
    if (isBack) reconnect(db);
  });

export function watchServer(db, uid) {
  const markSilent = debounce(() => useConnection.setState({ serverAnswers: false }), BLIP_MS);
  function markAnswering() {
    markSilent.cancel();
    useConnection.setState({ serverAnswers: true });
  }
  const stop = onSnapshot(
    doc(db, 'access', uid),
    { includeMetadataChanges: true },
    ({ metadata }) => (metadata.fromCache ? markSilent() : markAnswering()),
    markAnswering,
  );
  return () => {
    stop();
    markAnswering();
  };
}
