import { getPlanRef } from '@plumjar/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, SectionTitle } from '../../../components';
import { useScheduleFormat } from '../hooks/useScheduleFormat';
import ContentRow from './ContentRow';

/** One member's entry from listAppliedRecords(). Each row opens its editor. */
export default function AppliedMemberRecords({ member, planGroups, gifts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatSchedule = useScheduleFormat();

  return (
    <>
      <SectionTitle title={t('templates.result.forMember', { name: member.name })} />
      <Card isList>
        {planGroups.map(({ firstPlan, dates }) => (
          <ContentRow
            key={firstPlan.id}
            emoji={firstPlan.emoji}
            title={firstPlan.title}
            subtitle={formatSchedule(dates)}
            aria-label={t('templates.editNamed', { name: firstPlan.title })}
            onPress={() => navigation.navigate('EditPlan', getPlanRef(firstPlan))}
          />
        ))}
        {gifts.map(({ id, name, icon, cost }) => (
          <ContentRow
            key={id}
            emoji={icon}
            title={name}
            subtitle={t('templates.result.gift', { count: cost })}
            aria-label={t('templates.editNamed', { name })}
            onPress={() => navigation.navigate('EditGift', { giftId: id })}
          />
        ))}
      </Card>
    </>
  );
}
