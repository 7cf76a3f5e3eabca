import { useIsFocused } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, EmptyState, ScreenCover } from '../../../components';
import { useGoBack } from '../../../hooks';
import { useStores } from '../../../services/AppContext';

/**
 * Guards a parent-only screen. The screen mounts on the first unlock. When the app locks again, it
 * stays mounted under a cover, so that a form or a pending system picker loses nothing.
 */
export default function ParentGate({ children }) {
  const { t } = useTranslation();
  const { lockStore } = useStores();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const { isLocked, isPromptOpen } = useStore(lockStore);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  const handleCancel = useEffectEvent(() => goBack());

  useEffect(() => {
    if (!isFocused || !lockStore.getState().isLocked) return undefined;
    let isCurrent = true;
    lockStore.requestUnlock().then((isUnlocked) => {
      if (isCurrent && !isUnlocked) handleCancel();
    });
    return () => {
      isCurrent = false;
      lockStore.cancelPrompt();
    };
  }, [isFocused, lockStore]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        inert={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {hasBeenUnlocked && children}
      </View>
      {isLocked && isFocused && (
        <ScreenCover label={t('parentLock.coverTitle')} onRequestClose={goBack}>
          {!isPromptOpen && (
            <EmptyState
              icon={Lock}
              title={t('parentLock.coverTitle')}
              message={t('parentLock.coverMessage')}
              actionLabel={t('parentLock.unlock')}
              onAction={lockStore.requestUnlock}
            >
              <Button variant="text" label={t('common.back')} onPress={goBack} />
            </EmptyState>
          )}
        </ScreenCover>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // An unfocused screen has no cover, but shows during a transition. Unlike `display: none`,
  // opacity keeps the scroll position.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
