/**
 * @typedef {object} Biometrics Fingerprint or face recognition.
 * @property {() => Promise<boolean>} isAvailable Whether the device has one enrolled.
 * @property {(texts: { promptMessage: string, cancelLabel: string }) => Promise<boolean>} authenticate
 *   Never accepts the device passcode, which children often know.
 */

export {};
