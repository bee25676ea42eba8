import escape from 'lodash/escape';
import { LIGHT_COLORS as COLORS } from '../../config/colors';
import { PRINT_FONTS } from '../../config/theme';

const STYLE = `
  @page { margin: 14mm; }
  body { margin: 0; background: ${COLORS.surface}; color: ${COLORS.onSurface}; font: 10pt/1.35 ${PRINT_FONTS.text}; overflow-wrap: anywhere; }
  header { padding-bottom: 8pt; border-bottom: 3pt solid ${COLORS.accent}; }
  h1, h2 { font-family: ${PRINT_FONTS.display}; color: ${COLORS.header}; }
  h1 { margin: 2pt 0; font-size: 24pt; }
  h2 { margin: 14pt 0 3pt; font-size: 13pt; }
  h2 small { margin-left: 6pt; font: 9pt ${PRINT_FONTS.text}; color: ${COLORS.onSurfaceVariant}; }
  p { margin: 0; white-space: pre-wrap; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { page-break-inside: avoid; }
  th, td { padding: 3.5pt 0; border-top: 0.5pt solid ${COLORS.outlineVariant}; text-align: left; vertical-align: top; }
  th { padding-right: 10pt; }
  thead td { padding: 0; border: 0; }
  footer { margin-top: 14pt; }
  .note { font-size: 9pt; color: ${COLORS.onSurfaceVariant}; }
  .flag { padding: 0 4pt; border: 0.75pt solid; border-radius: 6pt; font-size: 8pt; white-space: nowrap; }
  .allergies { margin-top: 4pt; font-weight: bold; color: ${COLORS.error}; }
`;

function renderParagraphs(texts, className = '') {
  return texts
    .map(text => `<p dir="auto" class="${className}">${escape(text)}</p>`)
    .join('');
}

function renderRow({ title, flag, lines, notes }) {
  const flagHtml = flag
    ? ` <span class="flag">${escape(flag.label)}</span>`
    : '';
  return `<tr><th>${escape(title)}${flagHtml}</th><td>${renderParagraphs(lines)}${renderParagraphs(notes, 'note')}</td></tr>`;
}

// The heading is a table header, so that it repeats on each page of a long section.
function renderSection({ title, detail, emptyText, rows }) {
  const heading = `<h2>${escape(title)} <small>${escape(detail)}</small></h2>`;
  const body =
    rows.length > 0
      ? rows.map(renderRow).join('')
      : `<tr><td colspan="2" class="note">${escape(emptyText)}</td></tr>`;
  return `<table><col width="34%"><thead><tr><td colspan="2">${heading}</td></tr></thead><tbody>${body}</tbody></table>`;
}

/** Returns the PDF's HTML for the result of `buildSummary`. It loads nothing and runs no script. */
export function renderSummaryHtml({
  name,
  birthText,
  diagnosis,
  allergies,
  timeText,
  sections,
}) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>Care summary for ${escape(name)}</title>
<style>${STYLE}</style>
</head>
<body>
<header>
${renderParagraphs([`Care summary · Printed ${timeText}`], 'note')}
<h1>${escape(name)}</h1>
${renderParagraphs([birthText, `Diagnosis: ${diagnosis || 'none entered'}`])}
${renderParagraphs([`Allergies: ${allergies.join(', ') || 'none entered'}`], allergies.length > 0 ? 'allergies' : '')}
</header>
${sections.map(renderSection).join('\n')}
<footer class="note">Entered by the family in Goldcrest. This is not a medical record and holds no medical advice.</footer>
</body>
</html>`;
}
