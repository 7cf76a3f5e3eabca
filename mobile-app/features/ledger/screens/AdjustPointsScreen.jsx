import {
  adjustPoints,
  adjustmentDraftSchema,
  getBalance,
  parseAdjustmentDelta,
} from '@plumjar/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, EditorScreen, Field, ListRow, TextField } from '../../../components';
import {
  useActiveMember,
  useDiscardGuard,
  useDispatchAction,
  useEditorForm,
  useFamilyQuery,
  useFirstResult,
} from '../../../hooks';
import { MemberAvatar } from '../../members';
import BalancePreview from '../components/BalancePreview';
import SignedPointsField from '../components/SignedPointsField';

export default function AdjustPointsScreen() {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();
  const member = useFirstResult(useActiveMember());
  // A live balance would show the change twice while the saved editor slides away.
  const balance = useFirstResult(useFamilyQuery(getBalance, member.id));
  const { control, formState, handleSubmit } = useEditorForm({
    schema: adjustmentDraftSchema,
    defaultValues: { delta: '+1', note: '' },
  });
  const { leaveEditor } = useDiscardGuard(formState.isDirty);
  const delta = parseAdjustmentDelta(useWatch({ control, name: 'delta' }));

  async function handleSave(draft) {
    if (await dispatchAction(adjustPoints, { memberId: member.id, draft })) leaveEditor();
  }

  return (
    <EditorScreen title={t('ledger.adjust')} onSave={handleSubmit(handleSave)}>
      <Card>
        <Field
          control={control}
          name="delta"
          component={SignedPointsField}
          label={t('ledger.points')}
        />
        <Field
          control={control}
          name="note"
          component={TextField}
          label={t('ledger.reason')}
          placeholder={t('ledger.reasonPlaceholder')}
          returnKeyType="done"
        />
      </Card>
      <Card>
        <ListRow leading={<MemberAvatar member={member} />} title={member.name} />
        <BalancePreview balance={balance} delta={delta} />
      </Card>
    </EditorScreen>
  );
}
