import escape from 'lodash/escape';
import { layOutSection } from './layOutSection';
import {
  CONTENT_WIDTH,
  NAME_FONT_SIZE,
  PAGE_STYLE,
  getColumnHeight,
} from './pageStyle';
import { paginate } from './paginate';
import { wrapText } from './wrapText';

// The bold serif of the name is this much wider than the text that `wrapText` measures.
const NAME_WIDTH_RATIO = 1.2;

function buildPatientSection({ diagnosis, allergies, weightText }) {
  const createRow = (title, text, tone) => ({
    title,
    lines: [text || 'None entered'],
    notes: [],
    tone,
  });
  return {
    title: 'Details',
    rows: [
      createRow('Diagnosis', diagnosis),
      createRow(
        'Allergies',
        allergies.join(', '),
        allergies.length > 0 ? 'error' : undefined,
      ),
      createRow('Weight', weightText),
    ],
  };
}

function renderPage({ name, birthText, timeText }, page, pageText) {
  const columns = page.columns.map(
    blocks =>
      `<div class="column">${blocks.map(({ html }) => html).join('\n')}</div>`,
  );
  return `<div class="page">
<header><h1>${escape(name)}</h1>
<div class="line"><b>${escape(birthText)}</b> <span>${escape(page.title)} · ${pageText}</span></div></header>
<div class="columns">${columns.join('\n')}</div>
<footer class="line note"><span>Entered by the family in Goldcrest. Not a medical record or medical advice.</span> <span>${escape(timeText)}</span></footer>
</div>`;
}

/**
 * Returns the PDF's HTML: the result of `buildSummary`, then that of `buildPeriodReport` if given.
 * It loads nothing and runs no script.
 * @param {ReturnType<typeof import('../summary/buildSummary').buildSummary>} summary
 * @param {ReturnType<typeof import('../summary/buildPeriodReport').buildPeriodReport>} [periodReport]
 */
export function renderPdfHtml(summary, periodReport) {
  const parts = [
    {
      title: 'Care summary',
      sections: [
        ...(summary.staleText
          ? [
              {
                title: 'Not up to date',
                rows: [],
                emptyText: summary.staleText,
              },
            ]
          : []),
        buildPatientSection(summary),
        summary.temperatureSection,
        ...summary.sections,
      ],
    },
    ...(periodReport ? [periodReport] : []),
  ];
  const nameWidth = CONTENT_WIDTH / NAME_FONT_SIZE / NAME_WIDTH_RATIO;
  const columnHeight = getColumnHeight(
    wrapText(summary.name, nameWidth).length,
  );
  const pages = parts.flatMap(({ title, sections }) =>
    paginate(sections.map(layOutSection), columnHeight).map(columns => ({
      title,
      columns,
    })),
  );
  const pagesHtml = pages.map((page, index) =>
    renderPage(summary, page, `Page ${index + 1} of ${pages.length}`),
  );
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>Care summary for ${escape(summary.name)}</title>
<style>${PAGE_STYLE}</style>
</head>
<body>
${pagesHtml.join('\n')}
</body>
</html>`;
}
