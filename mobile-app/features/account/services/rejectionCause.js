// A rejection's reason is "<field>: <fault>" in technical English. Users see its cause instead.
const CAUSES = [
  { cause: 'serverOutdated', pattern: /^collection: is unknown/ },
  { cause: 'accountFull', pattern: /^account: has reached its storage quota/ },
  { cause: 'tooLarge', pattern: /^record: (is larger|exceeds)/ },
  { cause: 'conflict', pattern: /: (cannot|already used) / },
];

/** @returns {'serverOutdated' | 'accountFull' | 'tooLarge' | 'conflict' | 'invalid'} */
export const getRejectionCause = (reason) =>
  CAUSES.find(({ pattern }) => pattern.test(reason))?.cause ?? 'invalid';
