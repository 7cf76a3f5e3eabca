import { getBalance } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useFamilyQuery } from '../../../hooks';
import MemberAvatar from './MemberAvatar';

/** A member with their balance. Other props go to ListRow. */
export default function MemberRow({ member, ...rowProps }) {
  const { t } = useTranslation();
  const balance = useFamilyQuery(getBalance, member.id);
  return (
    <ListRow
      leading={<MemberAvatar member={member} />}
      title={member.name}
      subtitle={t('common.points', { count: balance })}
      accessory={null}
      {...rowProps}
    />
  );
}
