import { listMembers } from '@plumjar/core';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useFamilyQuery, useOpenMainScreen } from '../../../hooks';

/** Mount it after the first sync. Opens the week board, or says that the account is empty. */
export default function FirstRunExit() {
  const { t } = useTranslation();
  const openMainScreen = useOpenMainScreen();
  const hasMembers = useFamilyQuery(listMembers).length > 0;

  const handleMembersReceived = useEffectEvent(() => openMainScreen('Week'));
  useEffect(() => {
    if (hasMembers) handleMembersReceived();
  }, [hasMembers]);

  if (hasMembers) return null;
  return (
    <Banner
      icon={Users}
      message={t('account.emptyAccount.message')}
      actionLabel={t('account.emptyAccount.action')}
      onAction={() => openMainScreen('Week')}
    />
  );
}
