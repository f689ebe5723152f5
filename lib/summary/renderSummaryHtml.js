import { THEME_COLORS } from '@/constants/theme';

const COLORS = THEME_COLORS.light;

const STYLES = `
  @page { size: A4; margin: 14mm; }
  body { margin: 0; font: 10pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${COLORS.foreground}; }
  header { padding-bottom: 6pt; border-bottom: 2pt solid ${COLORS.purple}; }
  h1 { margin: 0; font-size: 19pt; }
  h2 { margin: 11pt 0 2pt; font-size: 11pt; color: ${COLORS.purple}; break-after: avoid; }
  .tables { display: flex; flex-wrap: wrap; justify-content: space-between; }
  .full-width { width: 100%; }
  .half-width { width: 47%; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  th, td { padding: 2pt 0; text-align: left; border-bottom: 0.5pt solid ${COLORS.border}; }
  ul { margin: 0; padding-left: 14pt; }
  li { margin-bottom: 2pt; white-space: pre-wrap; overflow-wrap: anywhere; break-inside: avoid; }
  th, footer { font-size: 9pt; color: ${COLORS['muted-foreground']}; }
  footer { margin-top: 12pt; }
`;

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderTextElement(tagName, text) {
  return `<${tagName}>${escapeHtml(text)}</${tagName}>`;
}

function renderRow(cellTagName, cells) {
  return `<tr>${cells.map((cell) => renderTextElement(cellTagName, cell)).join('')}</tr>`;
}

function renderTable({ title, columns, rows }) {
  return `<section class="${columns ? 'full-width' : 'half-width'}">
    ${renderTextElement('h2', title)}
    <table>
      ${columns ? renderRow('th', columns) : ''}
      ${rows.map((row) => renderRow('td', row)).join('')}
    </table>
  </section>`;
}

function renderList({ title, items }) {
  const itemsHtml = items.map((item) => renderTextElement('li', item)).join('');
  return `${renderTextElement('h2', title)}<ul>${itemsHtml}</ul>`;
}

/** Returns a self-contained A4 document for the result of `buildSummary`. */
export function renderSummaryHtml({ title, subtitle, tables, lists, notice }) {
  return `<!DOCTYPE html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    ${renderTextElement('title', title)}
    <style>${STYLES}</style>
  </head>
  <body>
    <header>${renderTextElement('h1', title)}${renderTextElement('div', subtitle)}</header>
    <div class="tables">${tables.map(renderTable).join('')}</div>
    ${lists.map(renderList).join('')}
    ${renderTextElement('footer', notice)}
  </body>
</html>`;
}
