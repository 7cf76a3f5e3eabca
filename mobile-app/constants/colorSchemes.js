/** The colour schemes in display order. A scheme's name is the translation `schemes.<id>`. */
export const COLOR_SCHEMES = [
  { id: 'plum', color: '#7C3AED' },
  { id: 'ocean', color: '#0369A1' },
  { id: 'forest', color: '#15703D' },
  { id: 'sunset', color: '#C2410C' },
  { id: 'rose', color: '#D11450' },
  { id: 'slate', color: '#475569' },
  { id: 'cherry', color: '#C81E1E' },
  { id: 'ruby', color: '#9F1239' },
  { id: 'wine', color: '#7A1F3D' },
  { id: 'coral', color: '#D9453B' },
  { id: 'brick', color: '#A63D2F' },
  { id: 'clay', color: '#A5573A' },
  { id: 'pumpkin', color: '#D96500' },
  { id: 'amber', color: '#B45309' },
  { id: 'honey', color: '#A87400' },
  { id: 'cocoa', color: '#6F4530' },
  { id: 'sand', color: '#85693F' },
  { id: 'olive', color: '#6B7015' },
  { id: 'lime', color: '#4D8A0F' },
  { id: 'moss', color: '#4A6B35' },
  { id: 'clover', color: '#188A25' },
  { id: 'sage', color: '#52755F' },
  { id: 'jade', color: '#04875F' },
  { id: 'pine', color: '#14533F' },
  { id: 'mint', color: '#0D9480' },
  { id: 'peacock', color: '#0F6770' },
  { id: 'lagoon', color: '#0888A8' },
  { id: 'sky', color: '#0A7FE0' },
  { id: 'denim', color: '#3B6396' },
  { id: 'cobalt', color: '#1D4ED8' },
  { id: 'midnight', color: '#1E3A8A' },
  { id: 'indigo', color: '#4F46E5' },
  { id: 'lavender', color: '#7461C2' },
  { id: 'grape', color: '#6B21A8' },
  { id: 'orchid', color: '#A62BD6' },
  { id: 'fuchsia', color: '#BC1AA8' },
  { id: 'blossom', color: '#DB3A8B' },
  { id: 'heather', color: '#8A5685' },
  { id: 'stone', color: '#6B635C' },
  { id: 'ink', color: '#27272A' },
];

export const DEFAULT_COLOR_SCHEME = COLOR_SCHEMES[0];

/** Returns the primary colour of `schemeId`, or of the default scheme if the id is unknown. */
export function getSchemeColor(schemeId) {
  return (COLOR_SCHEMES.find(({ id }) => id === schemeId) ?? DEFAULT_COLOR_SCHEME).color;
}
