import { getPeriodRange, listMemberWeeks } from '@plumjar/core';
import { getLocales } from 'expo-localization';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  FieldFrame,
  Screen,
  SegmentedControl,
  Skeleton,
  TitleBar,
} from '../../../components';
import {
  useBusyHandler,
  useFamilyQuery,
  useSetting,
  useToday,
  useUpdateSettings,
} from '../../../hooks';
import { useServices } from '../../../services/AppContext';
import { PeriodNavigator } from '../../calendar';
import { MemberPicker } from '../../members';
import PrintSummary from '../components/PrintSummary';
import { useExportLocale } from '../hooks/useExportLocale';
import { PAGES, getDefaultPaperSize } from '../services/printLayout';
import { reportFailure } from '../services/reportFailure';
import { renderWeekHtml } from '../services/weekHtml';

export default function PrintWeekScreen() {
  const { t } = useTranslation();
  const locale = useExportLocale();
  const { printer } = useServices();
  const updateSettings = useUpdateSettings();
  const today = useToday();
  const weekStart = useSetting('weekStart');
  const paperSize = useSetting('paperSize') ?? getDefaultPaperSize(getLocales()[0].regionCode);
  const [selectedDate, setSelectedDate] = useState(null);
  const [memberId, setMemberId] = useState(null);

  const page = PAGES[paperSize];
  const period = { unit: 'week', date: selectedDate ?? today, weekStart };
  const memberWeeks = useFamilyQuery(listMemberWeeks, { memberId, ...getPeriodRange(period) });
  const paperOptions = Object.keys(PAGES).map((value) => ({
    value,
    label: t(`backup.print.paperSizes.${value}`),
  }));

  const [handlePrint, isPrinting] = useBusyHandler(() =>
    printer
      .printHtml(renderWeekHtml(memberWeeks, page, locale), page)
      .catch((error) => reportFailure(error, t('backup.print.failed'))),
  );

  return (
    <Screen
      header={<TitleBar leading="menu" isLarge title={t('routes.PrintWeek')} />}
      footer={
        <Button
          size="large"
          icon={Printer}
          label={t('backup.print.action')}
          isBusy={isPrinting}
          isDisabled={!memberWeeks?.length}
          onPress={handlePrint}
        />
      }
    >
      <Card>
        <PeriodNavigator period={period} onDateChange={setSelectedDate} />
        <MemberPicker
          label={t('backup.print.members')}
          everyoneLabel={t('backup.print.everyone')}
          value={memberId}
          onChange={setMemberId}
        />
        <FieldFrame label={t('backup.print.paper')}>
          <SegmentedControl
            label={t('backup.print.paper')}
            options={paperOptions}
            value={paperSize}
            onChange={(value) => updateSettings({ paperSize: value })}
          />
        </FieldFrame>
      </Card>
      {memberWeeks ? (
        <PrintSummary memberWeeks={memberWeeks} page={page} />
      ) : (
        <Skeleton count={1} height={120} />
      )}
    </Screen>
  );
}
