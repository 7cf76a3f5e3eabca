// A large, regular family for benchmarks and tests. It writes records directly, because years of
// real actions would take minutes.
import * as core from '@plumjar/core';
import { DEMO_MEMBERS, DEMO_TAGS } from './demoContent.js';

const MEMBERS = [
  ['Lee', '🦊'],
  ['Mia', '🐼'],
  ['Sam', '🐙'],
  ['Kim', '🐯'],
  ['Joe', '🐰'],
];
const ROUTINES = DEMO_MEMBERS.flatMap(({ routines }) => routines);
const [{ gifts: GIFTS, goals: GOALS }] = DEMO_MEMBERS;
const ID_NAMESPACE = '00000000-0000-4000-8000-000000000000';

/** Ids and outcomes depend on the seed and a name alone, so a day is the same in any range. */
function createRecordWriter(seed) {
  const records = Object.fromEntries(core.COLLECTIONS.map((collection) => [collection, []]));

  function addRecord(collection, name, timestamp, fields) {
    const createId = () => core.deriveId(`${seed} ${collection} ${name}`, ID_NAMESPACE);
    const record = core.createRecord(fields, { now: timestamp, createId });
    records[collection].push(record);
    return record;
  }

  function addEntry({ id: refId, memberId, homeMonth }, at, fields) {
    addRecord('ledgerEntries', refId, at, { memberId, homeMonth, refId, at, ...fields });
  }

  return { records, addRecord, addEntry };
}

const toTimestamp = (date, time) => core.toInstant(date, time).toISOString();

const getIdFraction = (id) => Number.parseInt(id.slice(0, 6), 16) / 0x1000000;

function addTick({ addRecord, addEntry }, plan) {
  const { id: planId, memberId, homeMonth, points, title } = plan;
  const completedAt = toTimestamp(plan.date, plan.time);
  const state = { id: core.getPlanStateId(planId), planId, memberId, homeMonth };
  addRecord('planStates', planId, completedAt, {
    ...state,
    status: 'done',
    amount: points,
    completedAt,
  });
  addEntry(plan, completedAt, { delta: points, type: 'planDone', note: title });
}

function addSeries(writer, { memberId, homeMonth, dates, createdAt }, content, options) {
  const rule = {
    kind: 'daily',
    weekdays: [],
    monthDays: [],
    startDate: dates[0],
    endDate: dates.at(-1),
  };
  const name = `${memberId} ${homeMonth} ${content.title}`;
  const seriesId = writer.addRecord('series', name, createdAt, { memberId, rule, ...content }).id;
  for (const date of dates) {
    const fields = {
      id: core.getOccurrenceId(seriesId, date),
      memberId,
      homeMonth,
      seriesId,
      date,
    };
    const plan = writer.addRecord('plans', date, createdAt, { ...fields, ...content });
    if (date < options.today && getIdFraction(plan.id) < options.doneRate) addTick(writer, plan);
  }
}

function addRedemptions({ addRecord, addEntry }, { memberId, homeMonth, dates }, gifts, { today }) {
  for (const date of dates.filter((day) => day < today && core.getWeekday(day) === 0)) {
    const { id: giftId, name, icon, cost } = gifts[Number(date.slice(8)) % gifts.length];
    const redeemedAt = toTimestamp(date, '12:00');
    const fields = {
      memberId,
      homeMonth,
      giftId,
      giftName: name,
      giftIcon: icon,
      cost,
      status: 'active',
      redeemedAt,
    };
    const redemption = addRecord('redemptions', `${memberId} ${date}`, redeemedAt, fields);
    addEntry(redemption, redeemedAt, { delta: -cost, type: 'redeem', note: name });
  }
}

function addSpecialPlan(
  { addRecord, addEntry },
  { memberId, homeMonth, dates, createdAt },
  { today },
) {
  const [{ title, emoji, points, steps }] = GOALS;
  const period = { startDate: dates[0], endDate: dates.at(-1) };
  const fields = { memberId, homeMonth, title, emoji, points, quadrant: 'Q2', ...period };
  const specialPlan = addRecord('specialPlans', `${memberId} ${homeMonth}`, createdAt, fields);
  const doneAt = period.endDate < today ? toTimestamp(period.endDate, '12:30') : null;
  steps.forEach((text, order) => {
    const item = { specialPlanId: specialPlan.id, text, order, done: doneAt !== null, doneAt };
    addRecord('goalItems', `${specialPlan.id} ${order}`, createdAt, item);
  });
  if (doneAt)
    addEntry(specialPlan, doneAt, { delta: points, type: 'specialAchieved', note: title });
}

function listPlanContents(tags, { plansPerDay, points, hasReminders }) {
  return Array.from({ length: plansPerDay }, (_, index) => {
    const routine = ROUTINES[index % ROUTINES.length];
    return core.pickPlanContent({
      ...routine,
      title: index < ROUTINES.length ? routine.title : `${routine.title} ${index}`,
      points: points ?? routine.points,
      tagId: tags.find(({ name }) => name === routine.tagName).id,
      reminderTimes: hasReminders ? [routine.time] : [],
    });
  });
}

/**
 * @param {object} options
 * @param {string} options.from The first date with plans.
 * @param {string} options.to The last date with plans.
 * @param {string} options.today Only earlier plans are ticked.
 * @param {string} [options.seed]
 * @param {number} [options.plansPerDay] For each of the five members.
 * @param {number} [options.doneRate]
 * @param {number} [options.points] Gives every plan the same points.
 * @param {boolean} [options.hasRewards] Adds a weekly redemption and a monthly special plan.
 * @param {boolean} [options.hasReminders]
 * @returns {{ snapshot: object, today: string, isPlus: true }} With a fully loaded snapshot.
 */
export function generateFamily({
  seed = 'family',
  plansPerDay = 8,
  doneRate = 0.9,
  hasRewards = true,
  ...otherOptions
}) {
  const options = { plansPerDay, doneRate, ...otherOptions };
  const writer = createRecordWriter(seed);
  const startedAt = toTimestamp(core.addDays(options.from, -1));
  const tags = DEMO_TAGS.map(({ name, color }, order) =>
    writer.addRecord('tags', name, startedAt, { name, color, order }),
  );
  const contents = listPlanContents(tags, options);
  const datesByMonth = core.groupBy(core.listDates(options), core.getMonthKey);

  MEMBERS.forEach(([name, avatarValue], order) => {
    const member = { name, avatarType: 'emoji', avatarValue, order, archived: false };
    const memberId = writer.addRecord('members', name, startedAt, member).id;
    const gifts = GIFTS.map(({ stockLeft, ...gift }) =>
      writer.addRecord('gifts', `${memberId} ${gift.name}`, startedAt, { memberId, ...gift }),
    );
    for (const [homeMonth, dates] of datesByMonth) {
      const month = {
        memberId,
        homeMonth,
        dates,
        createdAt: toTimestamp(core.addDays(dates[0], -1)),
      };
      contents.forEach((content) => addSeries(writer, month, content, options));
      if (hasRewards) {
        addRedemptions(writer, month, gifts, options);
        addSpecialPlan(writer, month, options);
      }
    }
  });

  const snapshot = core.applyLocalChanges(core.EMPTY_SNAPSHOT, writer.records);
  return { snapshot, today: options.today, isPlus: true };
}
