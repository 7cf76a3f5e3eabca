import { View } from 'react-native';

/** A decorative dot, such as the colour of a tag. */
export default function ColorDot({ color, size = 8, style }) {
  return (
    <View
      style={[{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }, style]}
    />
  );
}
