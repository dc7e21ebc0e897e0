import { File, FileMode } from 'expo-file-system';

function withOpenFile(uri, mode, work) {
  const handle = new File(uri).open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

export const deviceFiles = {
  sizeOf: async (uri) => new File(uri).size,
  readBytes: (uri) => new File(uri).bytes(),
  secondsOf: (pickedVideo) => pickedVideo.duration / 1000,

  readPart: async (uri, at, length) =>
    withOpenFile(uri, FileMode.ReadOnly, (handle) => {
      handle.offset = at;
      return handle.readBytes(length);
    }),

  /** Writes each `{ at, bytes }` over what is there, and resolves to the uri of the changed file. */
  overwrite: async (uri, changes) =>
    withOpenFile(uri, FileMode.ReadWrite, (handle) => {
      for (const { at, bytes } of changes) {
        handle.offset = at;
        handle.writeBytes(bytes);
      }
      return uri;
    }),
};
