import { listMembers } from '@plumjar/core';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useActiveMember, useFamilyQuery, useUpdateSettings } from '../../../hooks';
import { useAddMember } from '../hooks/useAddMember';
import MemberChip from './MemberChip';

// Leaves the start of the next chip in view, as a hint that the row scrolls.
const SCROLL_MARGIN = 20;

export default function MemberSwitcher() {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const [chipEndOffsets, setChipEndOffsets] = useState({});
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const members = useFamilyQuery(listMembers);
  const activeMemberId = useActiveMember().id;
  const updateSettings = useUpdateSettings();
  const addMember = useAddMember();
  const activeEndOffset = chipEndOffsets[activeMemberId] ?? 0;
  // The smallest offset that shows the active chip, so that earlier members stay in view.
  const scrollOffset = Math.max(0, activeEndOffset + SCROLL_MARGIN - viewportWidth);

  useEffect(() => {
    scrollRef.current.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  function handleChipLayout(memberId, { x, width }) {
    const endOffset = x + width;
    setChipEndOffsets((offsets) =>
      offsets[memberId] === endOffset ? offsets : { ...offsets, [memberId]: endOffset },
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {members.map((member) => (
        <MemberChip
          key={member.id}
          member={member}
          isActive={member.id === activeMemberId}
          onPress={() => updateSettings({ activeMemberId: member.id })}
          onLayout={({ nativeEvent }) => handleChipLayout(member.id, nativeEvent.layout)}
        />
      ))}
      <IconButton
        icon={UserPlus}
        label={t('members.add')}
        tone="muted"
        onPress={addMember}
        style={styles.addButton}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1, borderRadius: RADII.card },
  chips: { alignItems: 'center', gap: SPACING.sm },
  addButton: { borderRadius: RADII.pill },
});
