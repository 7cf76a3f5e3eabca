import { listMembers } from '@plumjar/core';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useActiveMember, useFamilyQuery, useLayout, useUpdateSettings } from '../../../hooks';
import { useAddMember } from '../hooks/useAddMember';
import EdgeFade, { EDGE_FADE_WIDTH } from './EdgeFade';
import MemberChip from './MemberChip';

// Three dense chips with short names fit a phone that is 390 points wide.
const MIN_DENSE_MEMBER_COUNT = 3;
const ROUNDING_TOLERANCE = 1;

export default function MemberSwitcher() {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const scrollRef = useRef(null);
  const [chipEndOffsets, setChipEndOffsets] = useState({});
  const [viewportWidth, setViewportWidth] = useState(0);
  const [chipRowWidth, setChipRowWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const members = useFamilyQuery(listMembers);
  const activeMemberId = useActiveMember().id;
  const updateSettings = useUpdateSettings();
  const addMember = useAddMember();

  const isDense = !isTablet && members.length >= MIN_DENSE_MEMBER_COUNT;
  const overflowWidth = chipRowWidth - viewportWidth;
  const activeEndOffset = chipEndOffsets[activeMemberId] ?? 0;
  // The smallest offset that shows the active chip, so that earlier members stay in view.
  const targetOffset = Math.max(
    0,
    Math.min(activeEndOffset + EDGE_FADE_WIDTH - viewportWidth, overflowWidth),
  );

  useEffect(() => {
    if (viewportWidth > 0) scrollRef.current.scrollTo({ x: targetOffset });
  }, [targetOffset, viewportWidth]);

  function handleChipLayout(memberId, { x, width }) {
    const endOffset = x + width;
    setChipEndOffsets((offsets) =>
      offsets[memberId] === endOffset ? offsets : { ...offsets, [memberId]: endOffset },
    );
  }

  return (
    <View style={styles.switcher}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
        scrollEventThrottle={16}
        contentContainerStyle={styles.row}
      >
        <View
          onLayout={({ nativeEvent }) => setChipRowWidth(nativeEvent.layout.width)}
          style={[styles.row, isDense && { gap: SPACING.xs, minWidth: viewportWidth }]}
        >
          {members.map((member) => (
            <MemberChip
              key={member.id}
              member={member}
              isActive={member.id === activeMemberId}
              isDense={isDense}
              onPress={() => updateSettings({ activeMemberId: member.id })}
              onLayout={({ nativeEvent }) => handleChipLayout(member.id, nativeEvent.layout)}
            />
          ))}
        </View>
        <IconButton
          icon={UserPlus}
          label={t('members.add')}
          tone="muted"
          onPress={addMember}
          style={styles.addButton}
        />
      </ScrollView>
      {scrollOffset > ROUNDING_TOLERANCE && <EdgeFade side="left" />}
      {overflowWidth - scrollOffset > ROUNDING_TOLERANCE && <EdgeFade side="right" />}
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  addButton: { borderRadius: RADII.pill },
});
