import chunk from 'lodash/chunk';
import escape from 'lodash/escape';
import sumBy from 'lodash/sumBy';
import {
  CELL_GAP,
  COLUMN_WIDTH,
  FONT_SIZE,
  HEADING_HEIGHT,
  LINE_HEIGHT,
  ROW_SPACING,
  TITLE_WIDTH,
} from './pageStyle';
import { renderAncChart, renderMoodChart } from './printCharts';
import { wrapText } from './wrapText';

// A longer row is split, so that every block fits a column.
const MAXIMUM_BLOCK_LINE_COUNT = 16;
const BOLD_WIDTH_RATIO = 1.06;
const BODY_WIDTH = COLUMN_WIDTH - TITLE_WIDTH - CELL_GAP;

function countLines(text, width) {
  return wrapText(text, width / FONT_SIZE).length;
}

function createRowBlock(cellsHtml, lineCount) {
  return {
    html: `<div class="row" role="row">${cellsHtml}</div>`,
    height: lineCount * LINE_HEIGHT + ROW_SPACING,
  };
}

/** Returns `{html, lineCount}` for each paragraph of `texts`, none above the maximum line count. */
function layOutParagraphs(texts, className, width) {
  return texts
    .flatMap(text => text.split(/\s*\n\s*/))
    .flatMap(text =>
      chunk(wrapText(text, width / FONT_SIZE), MAXIMUM_BLOCK_LINE_COUNT),
    )
    .map(lines => ({
      html: `<p dir="auto" class="${className}">${escape(lines.join(''))}</p>`,
      lineCount: lines.length,
    }));
}

function groupParagraphs(paragraphs) {
  const groups = [[]];
  for (const paragraph of paragraphs) {
    const lineCount = sumBy([...groups.at(-1), paragraph], 'lineCount');
    if (lineCount > MAXIMUM_BLOCK_LINE_COUNT) {
      groups.push([]);
    }
    groups.at(-1).push(paragraph);
  }
  return groups;
}

/** @param {import('../summary/buildSummary').SummaryRow} row */
function layOutRow({ title, flag, lines, notes, tone = '' }) {
  const flagHtml = flag
    ? ` <span class="flag ${flag.tone}">${escape(flag.label)}</span>`
    : '';
  // A flag is measured as one word. Its smaller font makes up for its frame.
  const titleLineCount = countLines(
    flag ? `${title} ${flag.label.replaceAll(' ', '_')}` : title,
    TITLE_WIDTH / BOLD_WIDTH_RATIO,
  );
  const paragraphs = [
    ...layOutParagraphs(
      lines,
      tone,
      BODY_WIDTH / (tone ? BOLD_WIDTH_RATIO : 1),
    ),
    ...layOutParagraphs(notes, 'note', BODY_WIDTH),
  ];
  return groupParagraphs(paragraphs).map(group =>
    createRowBlock(
      `<div class="title">${escape(title)}${flagHtml}</div> <div class="body">${group.map(({ html }) => html).join(' ')}</div>`,
      Math.max(titleLineCount, sumBy(group, 'lineCount')),
    ),
  );
}

function layOutTableRow(cells, className = '') {
  const width = COLUMN_WIDTH / cells.length / BOLD_WIDTH_RATIO;
  const html = cells
    .map(
      ({ text, tone = className }) =>
        `<div class="cell ${tone}">${escape(text)}</div>`,
    )
    .join(' ');
  return createRowBlock(
    html,
    Math.max(...cells.map(({ text }) => countLines(text, width))),
  );
}

function layOutHeading(title, detail) {
  return {
    html: `<div class="heading line"><h2>${escape(title)}</h2> <span class="note">${escape(detail)}</span></div>`,
    height: HEADING_HEIGHT,
  };
}

function joinBlocks(blocks) {
  return {
    html: blocks.map(({ html }) => html).join(''),
    height: sumBy(blocks, 'height'),
  };
}

/**
 * Returns the HTML and the estimated heights of a summary section.
 * @param {import('../summary/buildSummary').SummarySection} section
 * @returns {import('./paginate').SectionLayout}
 */
export function layOutSection(section) {
  const { title, detail, emptyText, rows, table, moodDays, ancTrend } = section;
  const charts = [
    ...(moodDays ? [renderMoodChart(moodDays)] : []),
    ...(ancTrend ? [renderAncChart(ancTrend)] : []),
  ];
  const tableHeader = table
    ? table.headerRows.map(cells => layOutTableRow(cells, 'note'))
    : [];
  const blocks = table
    ? table.rows.map(cells => layOutTableRow(cells))
    : rows.flatMap(layOutRow);
  if (blocks.length === 0) {
    return {
      heading: layOutHeading(title, detail),
      blocks: [layOutTableRow([{ text: emptyText }], 'note')],
    };
  }
  return {
    heading: joinBlocks([
      layOutHeading(title, detail),
      ...charts,
      ...tableHeader,
    ]),
    continuedHeading: joinBlocks([
      layOutHeading(title, 'Continued'),
      ...tableHeader,
    ]),
    blocks,
  };
}
