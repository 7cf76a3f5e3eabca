import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconDisc, Points } from '../../../components';
import { SPACING } from '../../../constants';
import { useDateFormat, useLayout } from '../../../hooks';
import { formatPoints, formatSignedPoints } from '../../../i18n';

const REVERSAL_DISC_PROPS = { icon: Undo2, tone: 'muted' };

const DISC_PROPS_BY_TYPE = {
  planDone: { icon: Check, tone: 'success' },
  planUndo: REVERSAL_DISC_PROPS,
  planNotDone: { icon: X, tone: 'danger' },
  notDoneUndo: REVERSAL_DISC_PROPS,
  specialAchieved: { icon: Trophy, tone: 'warning' },
  specialUndo: REVERSAL_DISC_PROPS,
  redeem: { icon: Gift, tone: 'primary' },
  redeemCancel: REVERSAL_DISC_PROPS,
  manual: { icon: Pencil, tone: 'primary' },
  correction: { icon: RefreshCw, tone: 'muted' },
};

/**
 * One ledger entry, for `<Card isList>` or a Sheet.
 *
 * @param {object} props
 * @param {object} props.entry
 * @param {number} [props.balance] The member's balance after this entry.
 * @param {boolean} [props.isDateHidden] Shows only the time, for a row under a date heading.
 */
export default function LedgerEntryRow({ entry, balance, isDateHidden = false }) {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useDateFormat();
  const { isCompact } = useLayout();
  const displayType = entry.isCorrection ? 'correction' : entry.type;
  const typeName = t(`ledger.types.${displayType}`);
  const timeText = isDateHidden ? formatTime(entry.at) : formatDateTime(entry.at);
  const deltaText = formatSignedPoints(entry.delta);
  const hasBalance = balance !== undefined;
  const balanceText = hasBalance && t('ledger.balance', { points: formatPoints(balance) });
  const label = [entry.note, typeName, deltaText, balanceText, timeText].filter(Boolean).join(', ');

  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {!isCompact && <IconDisc size={36} {...DISC_PROPS_BY_TYPE[displayType]} />}
      <View style={styles.texts}>
        <AppText>{entry.note || typeName}</AppText>
        <AppText variant="detail" tone="muted">
          {entry.note ? `${typeName} · ${timeText}` : timeText}
        </AppText>
      </View>
      <View style={styles.amounts}>
        <AppText variant="bodyStrong" tone={entry.delta < 0 ? 'danger' : 'success'}>
          {deltaText}
        </AppText>
        {hasBalance && <Points value={balance} variant="detail" tone="muted" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  texts: { flex: 1 },
  amounts: { alignItems: 'flex-end' },
});
