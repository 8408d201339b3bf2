import { File, Paths } from 'expo-file-system';

/** Writes `text` or `base64` to the cache directory, replacing `name`, and returns the file URI. */
export function writeCacheFile({ name, text, base64 }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  if (base64 === undefined) {
    file.write(text);
  } else {
    file.write(base64, { encoding: 'base64' });
  }
  return file.uri;
}
