/**
 * The days that fill the window when a week opens at `initialDate`: that day and the next ones, and
 * earlier ones too when the week ends before the window does.
 *
 * @param {{ date: string, planCount: number }[]} days In order.
 * @param {string} initialDate
 * @param {number} rowCapacity How many plan rows fit in the window.
 */
export function listOpeningDates(days, initialDate, rowCapacity) {
  const laterDays = days.filter(({ date }) => date >= initialDate);
  const earlierDays = days.filter(({ date }) => date < initialDate).reverse();
  const dates = [];
  let rowCount = 0;
  for (const { date, planCount } of [...laterDays, ...earlierDays]) {
    if (rowCount >= rowCapacity) break;
    dates.push(date);
    rowCount += planCount;
  }
  return dates;
}
