/**
 * @typedef {object} PickedImage A square image of at most LIMITS.imageBytes.
 * @property {string} mimeType
 * @property {string} data Base64.
 */

/**
 * @typedef {object} ImagePicker
 * @property {() => Promise<PickedImage | null>} pickImage Opens the photo library. Resolves to null
 *   if the user cancels, and rejects if the chosen file cannot be decoded as an image.
 */

export {};
