import AsyncStorage from '@react-native-async-storage/async-storage';
import { FORMAT_VERSION } from '@rinkday/domain';

export const deviceKey = (name) => `rinkday/v${FORMAT_VERSION}/${name}`;

/** Whatever is stored under such a key is erased when that account signs out. */
export const accountKey = (uid, name) => deviceKey(`accounts/${uid}/${name}`);

export async function eraseAccountStorage(uid) {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(accountKey(uid, ''))));
}
