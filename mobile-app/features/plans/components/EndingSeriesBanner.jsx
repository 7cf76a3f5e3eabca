import { declineExtension, listEndingSeries } from '@plumjar/core';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, ListRow, Sheet } from '../../../components';
import { useDispatchAction, useFamilyQuery, useToday } from '../../../hooks';
import { useExtendSeries } from '../hooks/useExtendSeries';
import { usePlanDateFormat } from '../hooks/usePlanDateFormat';

function ExtensionPrompt({ endingSeries, style }) {
  const { t } = useTranslation();
  const formatPlanDate = usePlanDateFormat();
  const requestExtension = useExtendSeries();
  const dispatchAction = useDispatchAction();
  const [isOpen, setIsOpen] = useState(false);
  const seriesIds = endingSeries.map(({ series }) => series.id);

  return (
    <View style={style}>
      <Banner
        icon={CalendarPlus}
        message={t('plans.extension.banner', { count: endingSeries.length })}
        onAction={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('plans.extension.title')}>
        <View>
          {endingSeries.map(({ series: { id, title, emoji }, lastDate }) => (
            <ListRow
              key={id}
              title={emoji ? `${emoji} ${title}` : title}
              subtitle={t('plans.extension.lastDate', { date: formatPlanDate(lastDate) })}
              trailing={
                <Button
                  variant="secondary"
                  label={t('plans.extension.extend')}
                  aria-label={t('plans.extension.extendNamed', { title })}
                  onPress={() => requestExtension([id])}
                />
              }
            />
          ))}
        </View>
        {endingSeries.length > 1 && (
          <Button
            size="large"
            label={t('plans.extension.extendAll')}
            onPress={() => requestExtension(seriesIds)}
          />
        )}
        <Button
          variant="text"
          label={t('plans.extension.decline', { count: endingSeries.length })}
          onPress={() => dispatchAction(declineExtension, { seriesIds })}
        />
      </Sheet>
    </View>
  );
}

/** Offers to extend the member's series that end within a week. Without any, it renders nothing. */
export default function EndingSeriesBanner({ memberId, style }) {
  const endingSeries = useFamilyQuery(listEndingSeries, { memberId, today: useToday() });
  return endingSeries?.length > 0 ? (
    <ExtensionPrompt endingSeries={endingSeries} style={style} />
  ) : null;
}
