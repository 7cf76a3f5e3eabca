const DEFAULT_REMINDER_TIME = '18:00';
const HOURS_PER_DAY = 24;

function addHour(time) {
  const [hours, minutes] = time.split(':');
  const nextHour = (Number(hours) + 1) % HOURS_PER_DAY;
  return `${String(nextHour).padStart(2, '0')}:${minutes}`;
}

/** The first time, in hourly steps from `planTime`, that is not in `reminderTimes`. */
export function suggestReminderTime(planTime, reminderTimes) {
  let time = planTime ?? DEFAULT_REMINDER_TIME;
  while (reminderTimes.includes(time)) time = addHour(time);
  return time;
}
