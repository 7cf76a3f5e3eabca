import { PERIOD_UNITS, getPeriodRange } from '@plumjar/core';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, FieldFrame, Screen, SegmentedControl, TitleBar } from '../../../components';
import { useSetting, useToday } from '../../../hooks';
import { PeriodNavigator } from '../../calendar';
import { useCsvExport } from '../hooks/useCsvExport';
import { CSV_TABLES } from '../services/csvExport';

const ALL_TIME = 'all';

export default function SpreadsheetScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const weekStart = useSetting('weekStart');
  const [tableName, setTableName] = useState('ledger');
  const [unit, setUnit] = useState('month');
  const [date, setDate] = useState(today);
  const [exportCsv, isExporting] = useCsvExport();

  const period = unit === ALL_TIME ? null : { unit, date, weekStart };
  const tableOptions = Object.keys(CSV_TABLES).map((value) => ({
    value,
    label: t(`backup.csv.tables.${value}`),
  }));
  const unitOptions = [
    ...PERIOD_UNITS.map((value) => ({ value, label: t(`calendar.units.${value}.name`) })),
    { value: ALL_TIME, label: t('common.all') },
  ];

  return (
    <Screen
      header={<TitleBar leading="back" title={t('backup.csv.title')} />}
      footer={
        <Button
          size="large"
          icon={FileSpreadsheet}
          label={t('backup.csv.action')}
          isBusy={isExporting}
          onPress={() => exportCsv(tableName, period && getPeriodRange(period))}
        />
      }
    >
      <Card>
        <FieldFrame label={t('backup.csv.content')} hint={t(`backup.csv.hints.${tableName}`)}>
          <SegmentedControl
            label={t('backup.csv.content')}
            options={tableOptions}
            value={tableName}
            onChange={setTableName}
          />
        </FieldFrame>
      </Card>
      <Card>
        <FieldFrame label={t('calendar.period')}>
          <SegmentedControl
            label={t('calendar.period')}
            options={unitOptions}
            value={unit}
            onChange={setUnit}
          />
        </FieldFrame>
        {period && <PeriodNavigator period={period} onDateChange={setDate} />}
      </Card>
    </Screen>
  );
}
