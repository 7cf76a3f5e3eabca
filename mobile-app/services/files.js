/**
 * @typedef {object} PickedFile
 * @property {number} size In bytes.
 * @property {(offset: number, length: number) => Promise<Uint8Array>} readBytes
 * @property {() => void} close Frees the file and any temporary copy of it.
 */

/**
 * @typedef {object} FileExport
 * @property {(text: string) => void} appendText Encodes as UTF-8.
 * @property {() => Promise<void>} share Opens the share sheet, or starts a browser's download.
 *   Neither reports whether the user kept the file.
 */

/**
 * @typedef {object} Files
 * @property {(mimeTypes: string[]) => Promise<PickedFile | null>} pickFile Null if the user cancels.
 * @property {(options: { name: string, mimeType: string }) => FileExport} createExport
 */

export {};
