import { setGoalItemDone } from '@plumjar/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, CheckCircle } from '../../../components';
import { SPACING } from '../../../constants';
import { useDispatchAction } from '../../../hooks';

/** The circle changes at once and ignores taps until the write ends; a failed write reverts it. */
export default function GoalItemRow({ item }) {
  const dispatchAction = useDispatchAction();
  const [optimisticDone, setOptimisticDone] = useState(null);
  const isDone = optimisticDone ?? item.done;

  async function handleToggle() {
    if (optimisticDone !== null) return;
    setOptimisticDone(!item.done);
    await dispatchAction(setGoalItemDone, { itemId: item.id, done: !item.done });
    setOptimisticDone(null);
  }

  return (
    <View style={styles.row}>
      <CheckCircle label={item.text} status={isDone ? 'done' : 'pending'} onPress={handleToggle} />
      <AppText aria-hidden tone={isDone ? 'muted' : 'default'} style={styles.text}>
        {item.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the circle, not its larger touch target, with the card's content.
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginLeft: -7 },
  text: { flex: 1, paddingVertical: 14 },
});
