import { File } from 'expo-file-system';

export const deviceFiles = {
  sizeOf: async (uri) => new File(uri).size,
  readBytes: (uri) => new File(uri).bytes(),
  secondsOf: (pickedVideo) => pickedVideo.duration / 1000,
};
