import { getExcusePage } from '@plumjar/core';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, TitleBar } from '../../../components';
import { useFamilyQuery, useToday } from '../../../hooks';
import ExcuseList from '../components/ExcuseList';

const PAGE_SIZE = 10;

export default function ExcusesScreen({ navigation }) {
  const { t } = useTranslation();
  const [pastLimit, setPastLimit] = useState(PAGE_SIZE);
  const today = useToday();
  const { currentViews, pastViews, hasMore } = useFamilyQuery(getExcusePage, { today, pastLimit });

  const handleAdd = () => navigation.navigate('NewExcuse');

  const header = <TitleBar leading="menu" isLarge title={t('routes.Excuses')} />;

  if (currentViews.length === 0 && pastViews.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={CalendarOff}
          title={t('excuses.emptyTitle')}
          message={t('excuses.explanation')}
          actionLabel={t('excuses.add')}
          onAction={handleAdd}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <ExcuseList title={t('excuses.current')} views={currentViews} />
      <Button variant="secondary" icon={Plus} label={t('excuses.add')} onPress={handleAdd} />
      <ExcuseList title={t('excuses.past')} views={pastViews} />
      {hasMore && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setPastLimit(pastLimit + PAGE_SIZE)}
        />
      )}
    </Screen>
  );
}
