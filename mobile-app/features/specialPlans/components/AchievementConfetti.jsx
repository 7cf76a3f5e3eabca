import { useState } from 'react';
import { Confetti } from '../../../components';

/** Plays when `isAchieved` becomes true, but not for a plan that was achieved before mounting. */
export default function AchievementConfetti({ isAchieved }) {
  const [hasBeenUnachieved, setHasBeenUnachieved] = useState(!isAchieved);
  if (!isAchieved && !hasBeenUnachieved) setHasBeenUnachieved(true);

  return isAchieved && hasBeenUnachieved ? <Confetti /> : null;
}
