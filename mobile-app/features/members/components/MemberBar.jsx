import { isMemberReadOnly } from '@plumjar/core';
import { DrawerActions, useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, IconButton } from '../../../components';
import { useActiveMember, useFamilyQuery, useIsPlus } from '../../../hooks';
import { PinResetBanner } from '../../parentLock';
import { SilentRemindersNotice } from '../../reminders';
import MemberSwitcher from './MemberSwitcher';
import TodayButton from './TodayButton';

/**
 * The header of every screen that shows one member: menu, member switcher and Family today.
 * @param {{ trailing?: React.ReactNode }} props
 */
export default function MemberBar({ trailing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useActiveMember();
  const isReadOnly = useFamilyQuery(isMemberReadOnly, { memberId: member.id, isPlus: useIsPlus() });

  const handleReadOnlyPress = () => navigation.navigate('Plus', { feature: 'readOnlyMember' });

  return (
    <>
      <View style={styles.bar}>
        <IconButton
          icon={Menu}
          label={t('common.menu')}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
        <MemberSwitcher />
        {trailing}
        <TodayButton />
      </View>
      <PinResetBanner />
      {isReadOnly && (
        <Banner
          tone="warning"
          icon={Eye}
          message={t('members.readOnlyBanner', { name: member.name })}
          onAction={handleReadOnlyPress}
        />
      )}
      <SilentRemindersNotice />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
