import X from 'lucide-react-native/icons/x';
import { useLayout } from '../../hooks/useLayout';
import IconButton from '../controls/IconButton';
import IconDisc from '../display/IconDisc';
import Card from '../layout/Card';
import ListRow from '../lists/ListRow';

/** A suggestion that the user accepts by pressing the card, or dismisses. `icon` is a Lucide icon. */
export default function OfferCard({
  icon,
  title,
  message,
  dismissLabel,
  onAccept,
  onDismiss,
  style,
}) {
  const { isCompact } = useLayout();
  return (
    <Card isList style={style}>
      <ListRow
        leading={!isCompact && <IconDisc icon={icon} size={40} />}
        title={title}
        subtitle={message}
        aria-label={title}
        tone="primary"
        accessory={null}
        onPress={onAccept}
        trailing={
          <IconButton
            icon={X}
            label={dismissLabel}
            variant="plain"
            tone="muted"
            onPress={onDismiss}
          />
        }
      />
    </Card>
  );
}
