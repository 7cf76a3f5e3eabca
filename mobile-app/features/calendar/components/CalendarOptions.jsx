import { HOLIDAY_REGIONS, getHolidayYears } from '@plumjar/core';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup, SwitchRow } from '../../../components';
import { SPACING } from '../../../constants';
import { useSetting, useUpdateSettings } from '../../../hooks';

/** Edits the settings `holidayRegion`, where null means no holidays, and `showsLunarDates`. */
export default function CalendarOptions() {
  const { t } = useTranslation();
  const holidayRegion = useSetting('holidayRegion');
  const showsLunarDates = useSetting('showsLunarDates');
  const updateSettings = useUpdateSettings();

  const regionOptions = HOLIDAY_REGIONS.map((region) => ({
    value: region,
    label: t(`calendar.regions.${region}.name`),
  }));
  const regionHint = holidayRegion
    ? t(`calendar.regions.${holidayRegion}.coverage`, getHolidayYears(holidayRegion))
    : t('calendar.noHolidays');

  return (
    <View style={styles.options}>
      <ChipGroup
        label={t('calendar.holidays')}
        hint={regionHint}
        options={[...regionOptions, { value: null, label: t('common.none') }]}
        value={holidayRegion}
        onChange={(region) => updateSettings({ holidayRegion: region })}
      />
      <SwitchRow
        icon={Moon}
        title={t('calendar.lunarDates')}
        value={showsLunarDates}
        onChange={(isShown) => updateSettings({ showsLunarDates: isShown })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});
