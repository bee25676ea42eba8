import chunk from 'lodash/chunk';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

// The app sets the page breaks itself, because iOS's renderer repeats nothing on following pages:
// no table header, fixed element or `@page` margin box.

/** @typedef {{html: string, height: number}} Block A part of a column that is never split. */
/** @typedef {{heading: Block, continuedHeading: Block, blocks: Block[]}} SectionLayout */

const COLUMN_COUNT = 2;
// A section up to this height moves to the next column as a whole.
const MAXIMUM_UNSPLIT_HEIGHT = 170;
const BALANCING_STEP = 20;

const sumHeights = blocks => sumBy(blocks, 'height');

function fillColumns(sections, columnHeight, maximumUnsplitHeight) {
  const columns = [[]];
  const hasRoom = blocks =>
    columns.at(-1).length === 0 ||
    sumHeights([...columns.at(-1), ...blocks]) <= columnHeight;

  for (const { heading, continuedHeading, blocks } of sections) {
    const isUnsplit = sumHeights(blocks) <= maximumUnsplitHeight;
    if (!hasRoom([heading, ...(isUnsplit ? blocks : [blocks[0]])])) {
      columns.push([]);
    }
    columns.at(-1).push(heading, blocks[0]);
    for (const block of blocks.slice(1)) {
      if (!hasRoom([block])) {
        columns.push([continuedHeading]);
      }
      columns.at(-1).push(block);
    }
  }
  return columns;
}

/**
 * Distributes `sections` over pages. A page is an array of columns of blocks. Content that fits one
 * page is spread evenly over its columns, between sections if possible.
 * @param {SectionLayout[]} sections
 */
export function paginate(sections, columnHeight) {
  const candidateHeights = range(0, columnHeight, BALANCING_STEP);
  for (const maximumUnsplitHeight of [columnHeight, MAXIMUM_UNSPLIT_HEIGHT]) {
    for (const height of candidateHeights) {
      const columns = fillColumns(sections, height, maximumUnsplitHeight);
      if (columns.length <= COLUMN_COUNT) {
        return [columns];
      }
    }
  }
  return chunk(
    fillColumns(sections, columnHeight, MAXIMUM_UNSPLIT_HEIGHT),
    COLUMN_COUNT,
  );
}
