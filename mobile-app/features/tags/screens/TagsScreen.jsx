import { listTagNodes, listTagSiblingGroups } from '@plumjar/core';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconButton, Screen, TitleBar } from '../../../components';
import { useFamilyQuery } from '../../../hooks';
import TagOrderView from '../components/TagOrderView';
import TagTree from '../components/TagTree';

export default function TagsScreen({ navigation }) {
  const { t } = useTranslation();
  const [isReordering, setIsReordering] = useState(false);
  const nodes = useFamilyQuery(listTagNodes);
  const siblingGroups = useFamilyQuery(listTagSiblingGroups);

  const handleAdd = () => navigation.navigate('NewTag');

  const reorderButton = siblingGroups.length > 0 && !isReordering && (
    <IconButton
      icon={ArrowUpDown}
      label={t('tags.reorder')}
      onPress={() => setIsReordering(true)}
    />
  );
  const header = (
    <TitleBar leading="menu" isLarge title={t('routes.Tags')} trailing={reorderButton} />
  );

  if (nodes.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Tags}
          title={t('tags.emptyTitle')}
          message={t('tags.emptyMessage')}
          actionLabel={t('tags.add')}
          onAction={handleAdd}
        />
      </Screen>
    );
  }

  if (isReordering) {
    return (
      <TagOrderView
        header={header}
        siblingGroups={siblingGroups}
        onDone={() => setIsReordering(false)}
      />
    );
  }

  return (
    <Screen header={header}>
      <TagTree nodes={nodes} />
      <Button variant="secondary" icon={Plus} label={t('tags.add')} onPress={handleAdd} />
    </Screen>
  );
}
