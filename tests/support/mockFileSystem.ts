// Under jest-expo, expo-file-system runs on the in-memory mock that the library ships.
import { File, Paths } from "expo-file-system";

/** Returns the URI of the new file. */
export function createCacheFile(name, bytes) {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  return file.uri;
}

export function clearMockFileSystem() {
  for (const item of [...Paths.cache.list(), ...Paths.document.list()]) item.delete();
}
