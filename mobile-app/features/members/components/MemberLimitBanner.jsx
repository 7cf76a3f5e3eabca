import { PLUS_MEMBER_LIMIT, listMembers } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useFamilyQuery, useFirstResult } from '../../../hooks';
import { LimitBanner } from '../../plus';

/** A link can open the form for a new member although the family is at its limit. */
export default function MemberLimitBanner() {
  const { t } = useTranslation();
  const nextMemberCount = useFirstResult(useFamilyQuery(listMembers)).length + 1;

  if (nextMemberCount > PLUS_MEMBER_LIMIT) {
    return (
      <Banner tone="warning" message={t('refusals.memberLimit', { max: PLUS_MEMBER_LIMIT })} />
    );
  }
  return <LimitBanner feature="members" usage={nextMemberCount} />;
}
