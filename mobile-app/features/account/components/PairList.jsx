import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, SectionTitle, SwitchRow, toggleValue } from '../../../components';

const COLLECTION_ICONS = { members: UserRound, tags: Tag };

function PairRow({ pair: { collection, localRecord, isRequired }, isPaired, onToggle }) {
  const { t } = useTranslation();
  const outcome = isPaired ? 'paired' : 'separate';

  return (
    <SwitchRow
      icon={COLLECTION_ICONS[collection]}
      title={localRecord.name}
      subtitle={
        isRequired ? t('account.pairs.required') : t(`account.pairs.${collection}.${outcome}`)
      }
      value={isPaired}
      isDisabled={isRequired}
      onChange={onToggle}
    />
  );
}

/** `unpairedIds` holds the `localRecord.id` of each pair that Merge keeps as two records. */
export default function PairList({ pairs, unpairedIds, onChange }) {
  const { t } = useTranslation();

  return (
    <Card>
      <View>
        <SectionTitle title={t('account.pairs.title')} />
        <AppText variant="detail" tone="muted">
          {t('account.pairs.message')}
        </AppText>
      </View>
      <View>
        {pairs.map((pair) => (
          <PairRow
            key={pair.localRecord.id}
            pair={pair}
            isPaired={!unpairedIds.includes(pair.localRecord.id)}
            onToggle={() => onChange(toggleValue(unpairedIds, pair.localRecord.id))}
          />
        ))}
      </View>
    </Card>
  );
}
