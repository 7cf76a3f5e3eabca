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

// Leaves the end of the previous chip in view, as a hint that the row scrolls.
const SCROLL_MARGIN = 36;

export default function MemberSwitcher() {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const [chipOffsets, setChipOffsets] = useState({});
  const members = useFamilyQuery(listMembers);
  const activeMemberId = useActiveMember().id;
  const updateSettings = useUpdateSettings();
  const addMember = useAddMember();
  const activeOffset = chipOffsets[activeMemberId] ?? 0;

  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(0, activeOffset - SCROLL_MARGIN) });
  }, [activeOffset]);

  function handleChipLayout(memberId, { x }) {
    setChipOffsets((offsets) =>
      offsets[memberId] === x ? offsets : { ...offsets, [memberId]: x },
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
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
