import { sumBy } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../../components';
import { MemberAvatar } from '../../members';
import { chooseLayout } from '../services/printLayout';

/** What each member's printout will hold, and whether it needs more than one page. */
export default function PrintSummary({ memberWeeks, page }) {
  const { t } = useTranslation();

  function describeDays(days) {
    const planCount = sumBy(days, ({ planViews }) => planViews.length);
    const { fitsOnePage } = chooseLayout(days, page);
    const pageText = fitsOnePage ? t('backup.print.onePage') : t('backup.print.severalPages');
    return `${t('backup.counts.plans', { count: planCount })} · ${pageText}`;
  }

  return (
    <Card isList>
      {memberWeeks.map(({ member, days }) => (
        <ListRow
          key={member.id}
          leading={<MemberAvatar member={member} />}
          title={member.name}
          subtitle={describeDays(days)}
        />
      ))}
    </Card>
  );
}
