import { RestoreSheet, useRestore } from '../../features/backup';
import { FirstRunScreen } from '../../features/members';

/** Joins the two features here, because `backup` imports `members`. */
export default function FirstRun() {
  const { restoreFromFile, sheetProps } = useRestore();
  return (
    <>
      <FirstRunScreen onRestore={restoreFromFile} />
      <RestoreSheet {...sheetProps} />
    </>
  );
}
