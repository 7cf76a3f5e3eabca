import { getJarView } from '@plumjar/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, CountUpText, Jar, ProgressBar } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useFamilyQuery, useLayout, useTheme } from '../../../hooks';
import { getGiftEmoji } from '../services/getGiftEmoji';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

function SavingProgress({ giftView: { gift, missingPoints, stockLeft }, progress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function getStatusText() {
    if (stockLeft === 0) return t('gifts.noneLeft');
    return missingPoints > 0 ? t('gifts.toGo', { missingPoints }) : t('gifts.savedUp');
  }

  const textParams = { emoji: getGiftEmoji(gift.icon), name: gift.name, status: getStatusText() };

  return (
    <View style={styles.progress}>
      <AppText variant="detail" tone="onHero">
        {t('gifts.savingStatus', textParams)}
      </AppText>
      <ProgressBar
        progress={progress}
        label={t('gifts.savingFor', { name: gift.name })}
        trackColor={colors.onHero}
      />
    </View>
  );
}

/** A member's balance, and a jar that fills towards the pinned gift. */
export default function JarCard({ member }) {
  const { t } = useTranslation();
  const { colors, gradients } = useTheme();
  const { isCompact } = useLayout();
  const { balance, hasGifts, pinnedGiftView, fillLevel } = useFamilyQuery(getJarView, member.id);

  return (
    <LinearGradient
      colors={gradients.hero}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={styles.card}
    >
      <View style={styles.texts}>
        <AppText role="heading" variant="small" tone="onHero">
          {t('gifts.jarTitle', { name: member.name })}
        </AppText>
        <View accessible style={styles.balance}>
          <CountUpText value={balance} variant={isCompact ? 'headline' : 'display'} tone="onHero" />
          <AppText tone="onHero">{t('gifts.pointsUnit', { count: balance })}</AppText>
        </View>
        {pinnedGiftView ? (
          <SavingProgress giftView={pinnedGiftView} progress={fillLevel} />
        ) : (
          <AppText variant="detail" tone="onHero">
            {hasGifts ? t('gifts.pinHint') : t('gifts.earnHint')}
          </AppText>
        )}
      </View>
      <Jar color={colors.onHero} fillLevel={fillLevel} height={isCompact ? 72 : 100} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  texts: { flex: 1 },
  balance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  progress: { gap: SPACING.sm },
});
