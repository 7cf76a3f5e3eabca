import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { SPACING } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import Button from '../controls/Button';
import Touchable from '../controls/Touchable';
import Sheet from '../overlays/Sheet';
import AppText from '../text/AppText';
import { formatPickerValue, parsePickerValue } from './pickerValue';

const IOS_LOCALES = { en: 'en-GB', zh: 'zh-Hans-CN' };

/** The input of DateTimeField on phones: the system dialog on Android, and a sheet on iOS. */
export default function DateTimeInput({ mode, label, value, text, min, max, onChange, onBlur }) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [draftDate, setDraftDate] = useState(null);
  const pickerProps = {
    mode,
    minimumDate: min ? parsePickerValue(min, mode) : undefined,
    maximumDate: max ? parsePickerValue(max, mode) : undefined,
  };

  function commitDate(date) {
    setDraftDate(null);
    onChange(formatPickerValue(date, mode));
    onBlur();
  }

  function openPicker() {
    const initialDate = parsePickerValue(value || formatPickerValue(new Date(), mode), mode);
    if (Platform.OS === 'ios') {
      setDraftDate(initialDate);
      return;
    }
    DateTimePickerAndroid.open({
      ...pickerProps,
      value: initialDate,
      is24Hour: true,
      onValueChange: (_, date) => commitDate(date),
    });
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        onPress={openPicker}
        style={styles.button}
      >
        <AppText tone={value ? 'default' : 'muted'}>{text}</AppText>
      </Touchable>
      <Sheet
        isOpen={draftDate !== null}
        onClose={() => setDraftDate(null)}
        title={label}
        isContentDraggable={false}
      >
        <DateTimePicker
          {...pickerProps}
          value={draftDate}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={IOS_LOCALES[i18n.language]}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_, date) => setDraftDate(date)}
          style={styles.picker}
        />
        <Button size="large" label={t('common.done')} onPress={() => commitDate(draftDate)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.md },
  picker: { alignSelf: 'center' },
});
