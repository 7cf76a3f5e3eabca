import { useTranslation } from 'react-i18next';
import { Card } from '../../../components';
import { useDateFormat } from '../../../hooks';
import { CalendarOptions } from '../../calendar';
import SettingSegments from './SettingSegments';
import SettingsGroup from './SettingsGroup';

const WEEK_STARTS = [1, 0];
// Never translated, so that users can find their own language from any other.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'zh', label: '简体中文' },
];

export default function LocaleSettings() {
  const { t } = useTranslation();
  const { formatWeekday } = useDateFormat();

  const languageOptions = [
    { value: 'system', label: t('settings.systemLanguage') },
    ...LANGUAGE_OPTIONS,
  ];
  const weekStartOptions = WEEK_STARTS.map((value) => ({
    value,
    label: formatWeekday(value, 'long'),
  }));

  return (
    <SettingsGroup title={t('settings.groups.locale')}>
      <Card>
        <SettingSegments name="language" label={t('settings.language')} options={languageOptions} />
        <SettingSegments
          name="weekStart"
          label={t('settings.weekStart')}
          options={weekStartOptions}
        />
        <CalendarOptions />
      </Card>
    </SettingsGroup>
  );
}
