import { getDocumentAsync } from 'expo-document-picker';

// Safari reads the URL only after the user has allowed the download.
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function downloadBlob(blob, name) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

/** @type {import('../services/files.js').Files} */
export const files = {
  async pickFile(mimeTypes) {
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
    if (canceled) return null;
    const [{ file, uri }] = assets;
    return {
      size: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: () => URL.revokeObjectURL(uri),
    };
  },

  createExport({ name, mimeType }) {
    const parts = [];
    return {
      appendText: (text) => parts.push(new Blob([text])),
      share: async () => downloadBlob(new Blob(parts, { type: mimeType }), name),
    };
  },
};
