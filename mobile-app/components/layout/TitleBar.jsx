import { DrawerActions, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants';
import { useGoBack } from '../../hooks/useGoBack';
import { useLayout } from '../../hooks/useLayout';
import IconButton from '../controls/IconButton';
import AppText from '../text/AppText';

const NAVIGATION_ICONS = { back: ChevronLeft, close: X, menu: Menu };

function NavigationButton({ type }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();

  function handlePress() {
    if (type === 'menu') navigation.dispatch(DrawerActions.openDrawer());
    else goBack();
  }

  return (
    <IconButton icon={NAVIGATION_ICONS[type]} label={t(`common.${type}`)} onPress={handlePress} />
  );
}

/**
 * The top bar of a screen, for Screen's `header`.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {'back'|'close'|'menu'} [props.leading]
 * @param {React.ReactNode} [props.trailing] Usually an IconButton.
 * @param {boolean} [props.isLarge] A large, left-aligned title instead of a centred one.
 */
export default function TitleBar({ title, subtitle, leading = 'back', trailing, isLarge = false }) {
  const { isCompact } = useLayout();

  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <NavigationButton type={leading} />
      </View>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={isLarge && !isCompact ? 'title' : 'heading'}
          isCentered={!isLarge}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" tone="muted" isCentered={!isLarge}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  side: {
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  titles: { flex: 1 },
});
