import {
  LIMITS,
  createGifts,
  giftDraftSchema,
  listGiftViews,
  listMembers,
  updateGift,
} from '@plumjar/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DeleteRow,
  EditorScreen,
  EmojiField,
  Field,
  NumberField,
  TextField,
} from '../../../components';
import { GIFT_EMOJI } from '../../../constants';
import {
  useActiveMember,
  useDiscardGuard,
  useDispatchAction,
  useEditorForm,
  useFamilyQuery,
  useFirstResult,
  useUpdateSettings,
} from '../../../hooks';
import { MemberPicker } from '../../members';
import { PhotoField } from '../../photos';
import { LimitBanner } from '../../plus';
import { useDeleteGift } from '../hooks/useDeleteGift';
import { getGiftEmoji } from '../services/getGiftEmoji';
import StockField from './StockField';

const DEFAULT_COST = 10;

function createGiftDraft(giftView, activeMemberId) {
  const gift = giftView?.gift;
  return {
    memberIds: [gift?.memberId ?? activeMemberId],
    name: gift?.name ?? '',
    cost: String(gift?.cost ?? DEFAULT_COST),
    icon: getGiftEmoji(gift?.icon),
    imageId: gift?.imageId ?? null,
    newImage: null,
    stockLeft: giftView?.stockLeft ?? null,
  };
}

/** @param {{ giftView: object | null }} props Null adds a gift. */
export default function GiftForm({ giftView }) {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();
  const updateSettings = useUpdateSettings();
  const confirmAndDeleteGift = useDeleteGift();
  const activeMemberId = useActiveMember().id;
  const initialGiftCount = useFirstResult(useFamilyQuery(listGiftViews, activeMemberId)).length;
  const memberCount = useFamilyQuery(listMembers).length;
  const { control, formState, handleSubmit, setValue } = useEditorForm({
    schema: giftDraftSchema,
    defaultValues: createGiftDraft(giftView, activeMemberId),
  });
  const { leaveEditor } = useDiscardGuard(formState.isDirty);
  const [imageId, newImage] = useWatch({ control, name: ['imageId', 'newImage'] });
  const hasPhoto = Boolean(imageId || newImage);

  async function handleCreate(draft) {
    if (!(await dispatchAction(createGifts, { draft }))) return;
    // The Gifts tab shows one member, so a gift for someone else would look unsaved.
    if (!draft.memberIds.includes(activeMemberId)) {
      await updateSettings({ activeMemberId: draft.memberIds[0] });
    }
    leaveEditor();
  }

  async function handleUpdate(draft) {
    const input = { giftId: giftView.gift.id, draft, initialStockLeft: giftView.stockLeft };
    if (await dispatchAction(updateGift, input)) leaveEditor();
  }

  async function handleDelete() {
    if (await confirmAndDeleteGift(giftView.gift)) leaveEditor();
  }

  function handlePhotoRemove() {
    setValue('imageId', null, { shouldDirty: true });
    setValue('newImage', null, { shouldDirty: true });
  }

  const emojiField = (
    <Field
      control={control}
      name="icon"
      component={EmojiField}
      label={t('gifts.emoji')}
      options={GIFT_EMOJI}
    />
  );

  return (
    <EditorScreen
      title={giftView ? t('gifts.editTitle') : t('gifts.newTitle')}
      onSave={handleSubmit(giftView ? handleUpdate : handleCreate)}
    >
      {!giftView && <LimitBanner feature="gifts" usage={initialGiftCount + 1} />}
      <Card>
        <Field
          control={control}
          name="name"
          component={TextField}
          label={t('gifts.name')}
          placeholder={t('gifts.namePlaceholder')}
          returnKeyType="done"
          sideControl={hasPhoto ? undefined : emojiField}
        />
        <Field
          control={control}
          name="newImage"
          component={PhotoField}
          storedImageId={imageId}
          onRemove={handlePhotoRemove}
        />
      </Card>
      <Card>
        <Field
          control={control}
          name="cost"
          component={NumberField}
          label={t('gifts.cost')}
          min={1}
          max={LIMITS.points}
        />
        <Field control={control} name="stockLeft" component={StockField} />
      </Card>
      {!giftView && memberCount > 1 && (
        <Card>
          <Field
            control={control}
            name="memberIds"
            component={MemberPicker}
            isMultiple
            label={t('gifts.members')}
            hint={t('gifts.membersHint')}
          />
        </Card>
      )}
      {giftView && (
        <Card isList>
          <DeleteRow onPress={handleDelete} />
        </Card>
      )}
    </EditorScreen>
  );
}
