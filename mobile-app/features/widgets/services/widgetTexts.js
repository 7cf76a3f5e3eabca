// The texts of both widgets, for the iOS layouts, the Android layouts and the previews alike.
import { formatPoints, formatSignedPoints } from '../../../i18n';

const MAX_ROW_COUNT = 12;

const prefixEmoji = (emoji, text) => (emoji ? `${emoji} ${text}` : text);

function formatRow({ plan, status, amount, isWaiting }) {
  const points = status === 'pending' ? plan.points : amount;
  return {
    status: isWaiting ? 'waiting' : status,
    title: prefixEmoji(plan.emoji, plan.title),
    time: plan.time ?? '',
    points: points === 0 ? '' : formatSignedPoints(points),
  };
}

function formatNotice({ state }, t) {
  const title = t('common.appName');
  const message = t(`widgets.states.${state}`);
  return {
    plans: { title, summary: '', balance: '', message, rows: [] },
    balance: { title, amount: '', unit: '', message },
  };
}

function formatMemberDay({ state, member, balance, tally, planViews }, t) {
  const emoji = member.avatarType === 'emoji' ? member.avatarValue : null;
  const { doneCount, totalCount } = tally;
  const progress = t('widgets.progress', { doneCount, totalCount });
  const hasRows = state === 'plans';
  const message = hasRows ? '' : t(`widgets.states.${state}`);

  return {
    plans: {
      title: prefixEmoji(emoji, member.name),
      summary: totalCount > 0 ? progress : '',
      balance: `★ ${formatPoints(balance)}`,
      message,
      rows: hasRows ? planViews.slice(0, MAX_ROW_COUNT).map(formatRow) : [],
    },
    balance: {
      title: prefixEmoji(emoji, member.name),
      amount: formatPoints(balance),
      unit: t('widgets.unit', { count: Math.abs(balance) }),
      message: hasRows ? progress : message,
    },
  };
}

/**
 * @param {import('@plumjar/core').WidgetDay} day
 * @returns {Omit<import('../../../services/widgets').WidgetContent, 'palettes'>}
 */
export const formatWidgetTexts = (day, t) =>
  day.member ? formatMemberDay(day, t) : formatNotice(day, t);
