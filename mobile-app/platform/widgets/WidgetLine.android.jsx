import { TextWidget } from 'react-native-android-widget';

/** One truncated line of text. Its size is fixed, because a widget cannot grow or scroll. */
export default function WidgetLine({ text, color, style }) {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ ...style, color }}
    />
  );
}
