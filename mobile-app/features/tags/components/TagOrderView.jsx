import { useTranslation } from 'react-i18next';
import { useAnimatedRef } from 'react-native-reanimated';
import { Button, Screen } from '../../../components';
import SiblingOrderList from './SiblingOrderList';

/** The reorder mode of the Tags screen: one list for each group of listTagSiblingGroups(). */
export default function TagOrderView({ header, siblingGroups, onDone }) {
  const { t } = useTranslation();
  const scrollRef = useAnimatedRef();

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      footer={<Button size="large" label={t('common.done')} onPress={onDone} />}
    >
      {siblingGroups.map(({ parent, tags }) => (
        <SiblingOrderList
          key={parent?.id ?? 'root'}
          parent={parent}
          tags={tags}
          scrollRef={scrollRef}
        />
      ))}
    </Screen>
  );
}
