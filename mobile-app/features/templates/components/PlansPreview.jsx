import { useTranslation } from 'react-i18next';
import { Card, SectionTitle } from '../../../components';
import { useDateFormat } from '../../../hooks';
import { useRepeatFormat } from '../../plans';
import { useScheduleFormat } from '../hooks/useScheduleFormat';
import ContentRow from './ContentRow';

/** @param {{ items: object[], preview: object }} props `preview` is from previewTemplate(). */
export default function PlansPreview({
  items,
  preview: { itemDates, planCount, firstDate, lastDate },
}) {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormat();
  const { formatRule } = useRepeatFormat();
  const formatSchedule = useScheduleFormat();

  function describeItem({ repeat, time }, dates) {
    const schedule = dates.length > 1 ? formatRule(repeat) : formatSchedule(dates);
    return [time, schedule].filter(Boolean).join(' · ');
  }

  return (
    <>
      {planCount > 0 && (
        <SectionTitle
          title={t('templates.apply.preview', {
            count: planCount,
            range: formatDateRange(firstDate, lastDate),
          })}
        />
      )}
      <Card isList>
        {items.map((item, index) => (
          <ContentRow
            key={index}
            emoji={item.emoji}
            title={item.title}
            subtitle={describeItem(item, itemDates[index])}
            points={item.points}
          />
        ))}
      </Card>
    </>
  );
}
