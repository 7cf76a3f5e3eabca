import { findGiftView } from '@plumjar/core';
import { MissingRecord } from '../../../components';
import { useFamilyQuery, useFirstResult } from '../../../hooks';
import GiftForm from '../components/GiftForm';

export default function GiftEditorScreen({ route }) {
  const giftId = route.params?.giftId;
  const giftView = useFirstResult(useFamilyQuery(findGiftView, giftId));

  if (giftId && !giftView) return <MissingRecord />;
  return <GiftForm giftView={giftView} />;
}
