import { createExcuses, deleteExcuses } from '@plumjar/core';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, ListRow, SectionTitle, showToast } from '../../../components';
import { useDateFormat, useDispatchAction } from '../../../hooks';
import { MemberAvatar } from '../../members';

/** @param {{ title: string, views: { excuse: object, member: object }[] }} props */
export default function ExcuseList({ title, views }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const dispatchAction = useDispatchAction();

  const formatUnbreakableDate = (date) => formatDate(date).replaceAll(' ', '\u00A0');
  const formatDates = ({ from, to }) =>
    from === to ? formatDate(from) : [from, to].map(formatUnbreakableDate).join(' – ');

  async function handleRemove({ id, memberId, from, to, reason }) {
    if (!(await dispatchAction(deleteExcuses, { excuseIds: [id] }))) return;
    const draft = { memberIds: [memberId], from, to, reason };
    showToast({
      message: t('excuses.removed'),
      actionLabel: t('common.undo'),
      onAction: () => dispatchAction(createExcuses, { draft }),
    });
  }

  if (views.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <Card isList>
        {views.map(({ excuse, member }) => (
          <ListRow
            key={excuse.id}
            leading={<MemberAvatar member={member} size={40} />}
            title={[member.name, excuse.reason].filter(Boolean).join(' · ')}
            subtitle={formatDates(excuse)}
            trailing={
              <IconButton
                icon={Trash}
                variant="plain"
                tone="muted"
                label={t('excuses.removeNamed', { name: member.name, dates: formatDates(excuse) })}
                onPress={() => handleRemove(excuse)}
              />
            }
          />
        ))}
      </Card>
    </>
  );
}
