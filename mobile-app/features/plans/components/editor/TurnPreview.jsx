import { findMember } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../../components';
import { useDateFormat, useFamilyQuery } from '../../../../hooks';
import { MemberAvatar } from '../../../members';
import { useRepeatPreview } from '../../hooks/useRepeatPreview';

const MAX_LISTED_DATE_COUNT = 7;

function MemberSchedule({ memberId, dates }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const member = useFamilyQuery(findMember, memberId);

  function formatDates() {
    if (dates.length === 0) return t('plans.turns.noDates');
    const listedDates = dates
      .slice(0, MAX_LISTED_DATE_COUNT)
      .map((date) => formatDate(date, 'dayMonth'))
      .join(t('plans.listSeparator'));
    const omittedCount = dates.length - MAX_LISTED_DATE_COUNT;
    return omittedCount > 0
      ? t('plans.turns.moreDates', { listedDates, omittedCount })
      : listedDates;
  }

  if (!member) return null;
  return (
    <ListRow
      leading={<MemberAvatar member={member} />}
      title={member.name}
      subtitle={formatDates()}
    />
  );
}

/** The dates that each member gets. */
export default function TurnPreview() {
  const schedules = useRepeatPreview()?.schedules ?? [];

  return (
    <View>
      {schedules.map(({ memberId, dates }) => (
        <MemberSchedule key={memberId} memberId={memberId} dates={dates} />
      ))}
    </View>
  );
}
