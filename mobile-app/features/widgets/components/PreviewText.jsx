import { AppText } from '../../../components';
import { TYPOGRAPHY } from '../../../constants';

/** Like a real widget's text, it follows neither the app's nor the system's font scale. */
export default function PreviewText({ variant = 'body', style, ...textProps }) {
  return <AppText allowFontScaling={false} style={[TYPOGRAPHY[variant], style]} {...textProps} />;
}
