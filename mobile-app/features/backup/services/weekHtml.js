// The printed week. Every user text and translation passes through escapeHtml.
import escapeHtml from 'escape-html';
import { chooseLayout } from './printLayout.js';
import { createPrintStyles } from './printStyles.js';

const joinWords = (...words) => words.filter(Boolean).join(' ');

function renderPlan({ plan, isExcused }) {
  const pointsText = plan.points > 0 && !isExcused ? `★${plan.points}` : '';
  return `
    <li class="${isExcused ? 'excused' : ''}">
      <span class="circle"></span>
      <span>
        <span class="title">${escapeHtml(joinWords(plan.emoji, plan.title))}</span>
        <span class="detail">${escapeHtml(plan.time ?? '')} <strong>${pointsText}</strong></span>
      </span>
    </li>`;
}

function renderDay({ date, planViews, excuse }, { t, dateFormat }) {
  return `
    <tr>
      <th scope="row">
        ${escapeHtml(dateFormat.formatDate(date, 'weekday'))}
        <small>${escapeHtml(dateFormat.formatDate(date, 'dayMonth'))}</small>
        ${excuse ? `<small>${escapeHtml(t('plans.statuses.excused'))}</small>` : ''}
      </th>
      <td><ul>${planViews.map(renderPlan).join('')}</ul></td>
    </tr>`;
}

function renderHeader({ member, days, availablePoints }, { t, dateFormat }) {
  const emoji = member.avatarType === 'emoji' ? member.avatarValue : null;
  return `
    <header>
      <h1>${escapeHtml(joinWords(emoji, t('backup.print.heading', { name: member.name })))}</h1>
      <p>
        <strong>${escapeHtml(dateFormat.formatDateRange(days[0].date, days.at(-1).date))}</strong>
        ${escapeHtml(t('backup.print.availablePoints', { count: availablePoints }))}
      </p>
    </header>`;
}

/** The header is the table's, so that it repeats if the week runs over a page. */
function renderMemberWeek(memberWeek, page, locale) {
  const { fontSize, columnCount, rowGap } = chooseLayout(memberWeek.days, page);
  return `
    <section>
      <table style="font-size: ${fontSize}pt; --column-count: ${columnCount}; --row-gap: ${rowGap}pt">
        <colgroup><col><col></colgroup>
        <thead><tr><td colspan="2">${renderHeader(memberWeek, locale)}</td></tr></thead>
        <tbody>${memberWeek.days.map((day) => renderDay(day, locale)).join('')}</tbody>
      </table>
    </section>`;
}

/**
 * @param {object[]} memberWeeks The result of core's listMemberWeeks.
 * @param {import('../../../services/printer.js').Page} page
 * @param {{ language: string, t: Function, dateFormat: object }} locale
 */
export function renderWeekHtml(memberWeeks, page, locale) {
  return `<!DOCTYPE html>
    <html lang="${escapeHtml(locale.language)}">
      <head>
        <meta charset="utf-8">
        <title>${escapeHtml(locale.t('common.appName'))}</title>
        <style>${createPrintStyles(page)}</style>
      </head>
      <body>${memberWeeks.map((week) => renderMemberWeek(week, page, locale)).join('')}</body>
    </html>`;
}
