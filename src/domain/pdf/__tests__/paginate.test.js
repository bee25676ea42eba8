import { paginate } from '../paginate';

const COLUMN_HEIGHT = 1000;

function buildSection(name, blockCount) {
  return {
    heading: { html: name, height: 100 },
    continuedHeading: { html: `${name}+`, height: 100 },
    blocks: Array(blockCount).fill({ html: '.', height: 100 }),
  };
}

function listColumnTexts(sections) {
  return paginate(sections, COLUMN_HEIGHT).map(columns =>
    columns.map(blocks => blocks.map(({ html }) => html).join('')),
  );
}

test('repeats the heading of a section in each column that it continues in', () => {
  expect(listColumnTexts([buildSection('A', 20)])).toEqual([
    ['A.........', 'A+.........'],
    ['A+..'],
  ]);
});

test('does not end a column with a heading', () => {
  const [[firstColumn]] = listColumnTexts([
    buildSection('A', 8),
    buildSection('B', 20),
  ]);
  expect(firstColumn).toBe('A........');
});

test('divides a single page between sections', () => {
  expect(listColumnTexts([buildSection('A', 2), buildSection('B', 6)])).toEqual(
    [['A..', 'B......']],
  );
});
