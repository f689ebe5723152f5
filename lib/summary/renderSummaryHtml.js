import { SUMMARY_LABELS, SUMMARY_NOTICE } from '@/constants/summary';
import { SUMMARY_STYLESHEET } from '@/lib/summary/summaryStylesheet';

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns one element for each of `texts`. All variable text must pass through here to be escaped. */
function renderText(tagName, ...texts) {
  return texts.map((text) => `<${tagName}>${escapeHtml(text)}</${tagName}>`).join('');
}

function renderBar(className, ratio) {
  return `<div class="bar ${className}" style="width: ${ratio * 100}%"></div>`;
}

// The app stores no real name or date of birth, so the header has a blank field for each.
function renderHeader(dates) {
  return `<header class="columns">
    <div>${renderText('h1', SUMMARY_LABELS.title)}${renderText('p', dates)}</div>
    <div><p class="blank-field">Name</p><p class="blank-field">Date of birth</p></div>
  </header>`;
}

function renderHighlight({ label, value, detail }) {
  return `<div class="highlight">
    ${renderText('p', label)}${renderText('strong', value)}${renderText('p', detail)}
  </div>`;
}

function renderPeriodRow({ dates, periodLength, cycleLength, periodRatio, cycleRatio }) {
  const barsHtml = renderBar('secondary', cycleRatio) + renderBar('primary', periodRatio);
  return `<tr>
    ${renderText('td', dates, periodLength, cycleLength)}
    <td><div class="bars">${barsHtml}</div></td>
  </tr>`;
}

function renderPeriodTable(rows) {
  if (rows.length === 0) {
    return renderText('p', SUMMARY_LABELS.noPeriods);
  }
  return `<table>
    <thead><tr>${renderText('th', 'Dates', 'Period', 'Cycle', 'Period within its cycle')}</tr></thead>
    <tbody>${rows.map(renderPeriodRow).join('')}</tbody>
  </table>`;
}

function renderCountRow({ label, value, ratio }) {
  return `<tr>
    ${renderText('td', label, value)}
    <td><div class="bars">${renderBar('primary', ratio)}</div></td>
  </tr>`;
}

function renderCountTable({ title, rows }) {
  return `<section>${renderText('h2', title)}<table>${rows.map(renderCountRow).join('')}</table></section>`;
}

function renderQuestions(questions) {
  const itemsHtml = questions.map(({ text }) => renderText('li', text)).join('');
  return `${renderText('h2', SUMMARY_LABELS.questions)}<ul>${itemsHtml}</ul>`;
}

function renderNotes(notes) {
  const rowsHtml = notes
    .map(({ date, text }) => `<tr>${renderText('td', date, text)}</tr>`)
    .join('');
  return `${renderText('h2', SUMMARY_LABELS.notes)}<table class="notes">${rowsHtml}</table>`;
}

/** Returns a self-contained A4 document for the result of `buildSummary`. */
export function renderSummaryHtml({
  dates,
  highlights,
  periodRows,
  countTables,
  questions,
  notes,
}) {
  return `<!DOCTYPE html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    ${renderText('title', SUMMARY_LABELS.title)}
    <style>${SUMMARY_STYLESHEET}</style>
  </head>
  <body>
    ${renderHeader(dates)}
    <div class="columns highlights">${highlights.map(renderHighlight).join('')}</div>
    ${questions.length > 0 ? renderQuestions(questions) : ''}
    ${renderText('h2', SUMMARY_LABELS.periods)}
    ${renderPeriodTable(periodRows)}
    <div class="columns">${countTables.map(renderCountTable).join('')}</div>
    ${notes.length > 0 ? renderNotes(notes) : ''}
    ${renderText('footer', SUMMARY_NOTICE)}
  </body>
</html>`;
}
