/** @returns {import('../../../services/files.js').PickedFile} */
export function createPickedFile(content) {
  const bytes = Buffer.from(content);
  return {
    size: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
    close() {},
  };
}

/** A Files service whose exports collect their text in `chunks`. */
export const memoryFiles = {
  createExport({ name }) {
    const chunks = [];
    return { name, chunks, appendText: (text) => chunks.push(text) };
  },
};
