import { File, Paths } from 'expo-file-system';

const fileOf = (key) => new File(Paths.document, key);

/** Where the local MediaStore keeps files on a phone. */
export const phoneShelf = {
  put: (key, uri) => new File(uri).copy(fileOf(key)),
  urlFor: async (key) => (fileOf(key).exists ? fileOf(key).uri : null),
  async remove(key) {
    if (fileOf(key).exists) fileOf(key).delete();
  },
};
