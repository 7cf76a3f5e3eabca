import { createMember, listArchivedMembers } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, KeyboardSafeView, Logo, Screen } from '../../../components';
import { AVATAR_EMOJI, SPACING } from '../../../constants';
import {
  useBusyHandler,
  useDispatchAction,
  useFamilyQuery,
  useOpenMainScreen,
} from '../../../hooks';
import MemberFields from '../components/MemberFields';
import ReturningUserButton from '../components/ReturningUserButton';
import { useMemberForm } from '../hooks/useMemberForm';

const FIRST_RUN_AVATAR_TYPES = ['emoji', 'color'];
const FIRST_RUN_EMOJI = AVATAR_EMOJI.slice(0, 12);

/** Stands in for every screen that needs a member, until there is one. */
export default function FirstRunScreen({ onRestore }) {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();
  const openMainScreen = useOpenMainScreen();
  const hasArchivedMembers = useFamilyQuery(listArchivedMembers).length > 0;
  const { control, handleSubmit } = useMemberForm(null);

  const [handleStart, isSaving] = useBusyHandler(
    handleSubmit((draft) => dispatchAction(createMember, { draft })),
  );
  const handleArchivePress = () => openMainScreen('Members');

  return (
    <KeyboardSafeView>
      <Screen
        contentStyle={styles.content}
        footer={
          <>
            <Button
              size="large"
              label={t('members.getStarted')}
              isBusy={isSaving}
              onPress={handleStart}
            />
            <ReturningUserButton onRestore={onRestore} />
          </>
        }
      >
        <View style={styles.welcome}>
          <Logo size={96} />
          <AppText role="heading" variant="headline" isCentered>
            {t('members.welcomeTitle')}
          </AppText>
          <AppText tone="muted" isCentered>
            {t('members.welcomeMessage')}
          </AppText>
        </View>
        <AppText role="heading" aria-level={2} variant="heading" isCentered>
          {t('members.emptyTitle')}
        </AppText>
        <MemberFields
          control={control}
          avatarTypes={FIRST_RUN_AVATAR_TYPES}
          emojiOptions={FIRST_RUN_EMOJI}
        />
        {hasArchivedMembers && (
          <Button variant="text" label={t('members.showArchived')} onPress={handleArchivePress} />
        )}
      </Screen>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  welcome: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
});
