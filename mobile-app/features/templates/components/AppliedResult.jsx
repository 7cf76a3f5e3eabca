import { getWeekRange, isInRange, listAppliedRecords } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Screen, Skeleton, TitleBar } from '../../../components';
import {
  useActiveMember,
  useFamilyQuery,
  useOpenMainScreen,
  useSetting,
  useToday,
  useUpdateSettings,
} from '../../../hooks';
import AppliedMemberRecords from './AppliedMemberRecords';
import GiftNotices from './GiftNotices';

/** Lists what a template has just created, for editing. */
export default function AppliedResult({ title, appliedRefs, giftCounts, onUndo }) {
  const { t } = useTranslation();
  const openMainScreen = useOpenMainScreen();
  const updateSettings = useUpdateSettings();
  const activeMember = useActiveMember();
  const currentWeek = getWeekRange(useToday(), useSetting('weekStart'));
  const recordsByMember = useFamilyQuery(listAppliedRecords, appliedRefs);

  /** Opens a screen on which the new plans are in view. */
  async function showNewPlans() {
    const memberIds = appliedRefs.planRefs.map(({ memberId }) => memberId);
    if (!memberIds.includes(activeMember.id))
      await updateSettings({ activeMemberId: memberIds[0] });
    const planGroups = recordsByMember?.flatMap((records) => records.planGroups) ?? [];
    const [firstDate] = planGroups.map(({ firstPlan }) => firstPlan.date).sort();
    if (!firstDate || isInRange(firstDate, currentWeek)) openMainScreen('Week');
    else openMainScreen('Calendar', { date: firstDate });
  }

  return (
    <Screen
      header={<TitleBar leading="close" title={title} />}
      footer={<Button size="large" label={t('common.done')} onPress={showNewPlans} />}
    >
      <AppText variant="small" tone="muted">
        {t('templates.result.hint')}
      </AppText>
      <GiftNotices giftCounts={giftCounts} />
      {recordsByMember ? (
        recordsByMember.map((records) => (
          <AppliedMemberRecords key={records.member.id} {...records} />
        ))
      ) : (
        <Skeleton height={240} />
      )}
      <Button variant="text" label={t('templates.result.removeAll')} onPress={onUndo} />
    </Screen>
  );
}
