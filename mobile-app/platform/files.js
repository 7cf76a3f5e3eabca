import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** The receiving app may read a file after the share sheet closes, so the next export removes it. */
function resetExportDirectory() {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

/** @type {import('../services/files.js').Files} */
export const files = {
  async pickFile(mimeTypes) {
    const { canceled, assets } = await getDocumentAsync({
      type: mimeTypes,
      copyToCacheDirectory: true,
    });
    if (canceled) return null;
    const cachedCopy = new File(assets[0].uri);
    const handle = cachedCopy.open(FileMode.ReadOnly);
    return {
      size: cachedCopy.size,
      async readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close() {
        handle.close();
        cachedCopy.delete();
      },
    };
  },

  createExport({ name, mimeType }) {
    const file = new File(resetExportDirectory(), name);
    file.create();
    return {
      appendText: (text) => file.write(text, { append: true }),
      share: () => shareAsync(file.uri, { mimeType }),
    };
  },
};
