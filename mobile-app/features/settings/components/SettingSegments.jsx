import { FieldFrame, SegmentedControl } from '../../../components';
import { useSetting, useUpdateSettings } from '../../../hooks';

/** A labelled choice that saves the setting `name` at once. */
export default function SettingSegments({ name, label, options }) {
  const value = useSetting(name);
  const updateSettings = useUpdateSettings();

  return (
    <FieldFrame label={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={(nextValue) => updateSettings({ [name]: nextValue })}
      />
    </FieldFrame>
  );
}
