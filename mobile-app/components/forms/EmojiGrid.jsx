import { SIZES } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import EmojiTile from '../display/EmojiTile';
import OptionGrid from './OptionGrid';

/**
 * Chooses one emoji from a grid.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string[]} props.options For example AVATAR_EMOJI.
 * @param {string|null} props.value
 * @param {(emoji: string) => void} props.onChange
 */
export default function EmojiGrid({ options, ...gridProps }) {
  const { colors } = useTheme();
  const selectedStyle = { borderWidth: 2, borderColor: colors.primary };

  return (
    <OptionGrid
      options={options.map((emoji) => ({ value: emoji, label: emoji }))}
      renderOption={({ value }, isSelected) => (
        <EmojiTile
          emoji={value}
          size={SIZES.touchTarget}
          tone={isSelected ? 'primary' : 'default'}
          style={isSelected && selectedStyle}
        />
      )}
      {...gridProps}
    />
  );
}
