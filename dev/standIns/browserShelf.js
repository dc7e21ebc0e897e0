import { del, get, set } from 'idb-keyval';

/** Where the local MediaStore keeps files in a browser. */
export const browserShelf = {
  put: async (key, uri) => set(key, await (await fetch(uri)).blob()),
  async urlFor(key) {
    const blob = await get(key);
    return blob ? URL.createObjectURL(blob) : null;
  },
  remove: (key) => del(key),
};
