import { THEME_COLORS } from '@/constants/theme';

const COLORS = THEME_COLORS.light;

// Bars and rules are borders, because a web view can omit backgrounds when it prints.
export const SUMMARY_STYLESHEET = `
  @page { size: A4; margin: 14mm; }
  body { margin: 0; font: 10pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${COLORS.foreground}; }
  h1 { margin: 0; font-size: 20pt; }
  h2 { margin: 14pt 0 3pt; font-size: 11pt; color: ${COLORS.purple}; break-after: avoid; }
  p { margin: 0; }
  th, footer, .blank-field { font-size: 8.5pt; color: ${COLORS['muted-foreground']}; }
  footer { margin-top: 12pt; }

  .columns { display: flex; gap: 16pt; }
  .columns > * { flex: 1; break-inside: avoid; }
  .blank-field { padding-top: 8pt; border-bottom: 0.5pt solid; }
  .highlights { gap: 8pt; margin-top: 12pt; }
  .highlight { padding: 7pt 10pt; border: 1pt solid ${COLORS.purple}; border-radius: 7pt; }
  .highlight strong { font-size: 16pt; color: ${COLORS.purple}; }

  table { width: 100%; border-collapse: collapse; }
  tr, li { break-inside: avoid; }
  th, td { padding: 2pt 16pt 2pt 0; text-align: left; white-space: nowrap; border-bottom: 0.5pt solid ${COLORS.border}; }
  th:last-child, td:last-child { width: 100%; padding-right: 0; }
  .bars { position: relative; height: 6pt; }
  .bar { position: absolute; box-sizing: border-box; border: 3pt solid; border-radius: 3pt; }
  .primary { color: ${COLORS.purple}; }
  .secondary { color: ${COLORS.border}; }

  ul { margin: 0; padding-left: 13pt; }
  li { margin-bottom: 2pt; }
  .notes td { vertical-align: top; }
  li, .notes td:last-child { white-space: pre-wrap; overflow-wrap: anywhere; }
`;
