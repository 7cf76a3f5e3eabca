import SmilePlus from 'lucide-react-native/icons/smile-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, SIZES } from '../../constants';
import Button from '../controls/Button';
import Touchable from '../controls/Touchable';
import EmojiTile from '../display/EmojiTile';
import IconDisc from '../display/IconDisc';
import Sheet from '../overlays/Sheet';
import EmojiGrid from './EmojiGrid';

/**
 * A tile that shows the chosen emoji and opens a picker sheet. To put it beside a text input, pass
 * it as TextField's `sideControl`.
 *
 * @param {object} props
 * @param {string} props.label The accessible name of the tile, and the title of the sheet.
 * @param {string[]} props.options For example PLAN_EMOJI.
 * @param {string|null} props.value
 * @param {(emoji: string|null) => void} props.onChange
 * @param {boolean} [props.isClearable] Offers "No picture", which reports null.
 */
export default function EmojiField({
  label,
  options,
  value,
  onChange,
  isClearable = false,
  style,
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function handleChange(emoji) {
    setIsOpen(false);
    onChange(emoji);
  }

  return (
    <>
      <Touchable
        aria-label={value ? `${label}, ${value}` : label}
        onPress={() => setIsOpen(true)}
        style={[styles.tile, style]}
      >
        {value ? (
          <EmojiTile emoji={value} size={SIZES.field} />
        ) : (
          <IconDisc icon={SmilePlus} size={SIZES.field} style={styles.tile} />
        )}
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <EmojiGrid
          label={label}
          isLabelHidden
          options={options}
          value={value}
          onChange={handleChange}
        />
        {isClearable && (
          <Button
            variant="secondary"
            label={t('components.noEmoji')}
            onPress={() => handleChange(null)}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: 'flex-start', borderRadius: RADII.control },
});
