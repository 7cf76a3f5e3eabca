import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { View } from 'react-native';
import { SIZES } from '../../../constants';
import { useTheme } from '../../../hooks';
import RadioRow from './RadioRow';
import TagMarker from './TagMarker';

/**
 * A radio group of tags, drawn as a tree.
 *
 * @param {object} props
 * @param {object[]} props.nodes TagNodes in display order.
 * @param {string} props.emptyLabel The label of the null option.
 * @param {string | null} props.value The id of a deleted tag is shown as null.
 */
export default function TagOptions({ nodes, label, emptyLabel, value, onChange }) {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label}>
      <RadioRow
        title={emptyLabel}
        leading={<CircleDashed size={SIZES.icon} color={colors.outline} />}
        isSelected={nodes.every(({ tag }) => tag.id !== value)}
        onPress={() => onChange(null)}
      />
      {nodes.map((node) => (
        <RadioRow
          key={node.tag.id}
          title={node.tag.name}
          leading={<TagMarker node={node} />}
          isSelected={node.tag.id === value}
          onPress={() => onChange(node.tag.id)}
        />
      ))}
    </View>
  );
}
