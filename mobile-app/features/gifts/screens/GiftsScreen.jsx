import { listGiftViews } from '@plumjar/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Confetti, Screen, SegmentedControl } from '../../../components';
import { useActiveMember, useFamilyQuery } from '../../../hooks';
import { MemberBar } from '../../members';
import { LockOffer } from '../../parentLock';
import GiftGrid from '../components/GiftGrid';
import GiftSheet from '../components/GiftSheet';
import JarCard from '../components/JarCard';
import RedeemSheet from '../components/RedeemSheet';
import RedemptionHistory from '../components/RedemptionHistory';
import { useRedemption } from '../hooks/useRedemption';

const SECTIONS = ['gifts', 'history'];

export default function GiftsScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState('gifts');
  const [openGiftId, setOpenGiftId] = useState(null);
  const [isCelebrating, setIsCelebrating] = useState(false);
  const member = useActiveMember();
  const giftViews = useFamilyQuery(listGiftViews, member.id);
  const { request, requestRedemption, confirmRequest, dismissRequest } = useRedemption({
    memberId: member.id,
    onRedeemed: () => setIsCelebrating(true),
  });

  return (
    <>
      <Screen hasTabBar isWide header={<MemberBar />}>
        {/* The key stops the balance from counting between two members' totals. */}
        <JarCard key={member.id} member={member} />
        <LockOffer />
        <SegmentedControl
          optionRole="tab"
          options={SECTIONS.map((value) => ({ value, label: t(`gifts.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
        {section === 'gifts' ? (
          <GiftGrid
            memberId={member.id}
            giftViews={giftViews}
            onOpen={({ gift }) => setOpenGiftId(gift.id)}
            onRedeem={requestRedemption}
          />
        ) : (
          <RedemptionHistory memberId={member.id} />
        )}
      </Screen>
      <GiftSheet
        giftView={giftViews.find(({ gift }) => gift.id === openGiftId)}
        onClose={() => setOpenGiftId(null)}
      />
      <RedeemSheet request={request} onConfirm={confirmRequest} onClose={dismissRequest} />
      {isCelebrating && <Confetti onFinish={() => setIsCelebrating(false)} />}
    </>
  );
}
