import { EmojiTile, ListRow, Points } from '../../../components';

/** A plan or gift of a template. Other props go to ListRow; with `onPress` it ends in a chevron. */
export default function ContentRow({ emoji, points, ...rowProps }) {
  return (
    <ListRow
      leading={emoji ? <EmojiTile emoji={emoji} size={36} /> : null}
      accessory={rowProps.onPress ? undefined : <Points value={points} variant="smallStrong" />}
      {...rowProps}
    />
  );
}
