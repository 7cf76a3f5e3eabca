import {
  applyTemplate,
  countDuplicateTemplatePlans,
  getAppliedRefs,
  previewTemplate,
  templateApplicationDraftSchema,
} from '@plumjar/core';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Gift from 'lucide-react-native/icons/gift';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Card, EditorScreen, Field, SwitchRow } from '../../../components';
import {
  useActiveMember,
  useDispatchAction,
  useEditorForm,
  useFamilyQuery,
  useIsPlus,
  useSetting,
} from '../../../hooks';
import { MemberPicker } from '../../members';
import ContentRow from './ContentRow';
import GiftNotices from './GiftNotices';
import PlansPreview from './PlansPreview';
import StartDateField from './StartDateField';

/** `onApplied` receives `{ appliedRefs, giftCounts }`. */
export default function ApplyForm({ template, initialStartDate, onApplied }) {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();
  const member = useActiveMember();
  const isPlus = useIsPlus();
  const weekStart = useSetting('weekStart');
  const region = useSetting('holidayRegion');
  const { control, handleSubmit } = useEditorForm({
    schema: templateApplicationDraftSchema,
    defaultValues: { memberIds: [member.id], startDate: initialStartDate, includesGifts: true },
  });
  const draft = useWatch({ control });
  const application = { template, draft, weekStart, region };
  const preview = useFamilyQuery(previewTemplate, { ...application, isPlus });
  const duplicateCount = useFamilyQuery(countDuplicateTemplatePlans, application);

  async function handleApply() {
    const changes = await dispatchAction(applyTemplate, application);
    if (changes)
      onApplied({ appliedRefs: getAppliedRefs(changes), giftCounts: preview.giftCounts });
  }

  return (
    <EditorScreen
      title={template.name}
      saveLabel={t('templates.apply.action')}
      onSave={handleSubmit(handleApply)}
    >
      <Card>
        <Field
          control={control}
          name="memberIds"
          component={MemberPicker}
          label={t('templates.apply.members')}
          isMultiple
        />
        <Field control={control} name="startDate" component={StartDateField} />
      </Card>
      {duplicateCount > 0 && (
        <Banner
          tone="muted"
          icon={CalendarCheck}
          message={t('templates.apply.duplicatePlans', { count: duplicateCount })}
        />
      )}
      {preview && <PlansPreview items={template.items} preview={preview} />}
      {template.gifts.length > 0 && (
        <Card isList>
          <Field
            control={control}
            name="includesGifts"
            component={SwitchRow}
            icon={Gift}
            title={t('templates.apply.includesGifts')}
          />
          {draft.includesGifts &&
            template.gifts.map(({ name, icon, cost }, index) => (
              <ContentRow key={index} emoji={icon} title={name} points={cost} />
            ))}
        </Card>
      )}
      {preview && <GiftNotices giftCounts={preview.giftCounts} />}
    </EditorScreen>
  );
}
