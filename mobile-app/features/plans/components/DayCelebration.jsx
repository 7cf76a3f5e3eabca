import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Confetti } from '../../../components';

/** Confetti when a tick finishes the day, and praise for as long as today stays finished. */
export default function DayCelebration({ tally: { doneCount, percent }, isToday, style }) {
  const { t } = useTranslation();
  const [previousDoneCount, setPreviousDoneCount] = useState(doneCount);
  const [isCelebrating, setIsCelebrating] = useState(false);

  if (doneCount !== previousDoneCount) {
    setPreviousDoneCount(doneCount);
    setIsCelebrating(percent === 100 && doneCount > previousDoneCount);
  }

  return (
    <>
      {isToday && percent === 100 && (
        <Banner tone="success" icon={PartyPopper} message={t('plans.allDone')} style={style} />
      )}
      {isCelebrating && <Confetti onFinish={() => setIsCelebrating(false)} />}
    </>
  );
}
