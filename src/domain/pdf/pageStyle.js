import { LIGHT_COLORS as COLORS } from '../../config/colors';
import { PRINT_FONTS } from '../../config/theme';

// Lengths are CSS pixels. A Letter page is 816 × 1056 on Android. iOS scales the body's width to
// the paper, which makes the page 765 × 990, so the layout fits the smaller of the two.
const PAGE_WIDTH = 765;
const PAGE_HEIGHT = 990;
const PAGE_MARGIN = 34;
const COLUMN_GAP = 23;

export const FONT_SIZE = 11;
export const LINE_HEIGHT = 14;
export const NAME_FONT_SIZE = 22;
export const NAME_LINE_HEIGHT = 28;
export const HEADING_HEIGHT = 28;
export const ROW_SPACING = 4;

export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const COLUMN_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2;
export const TITLE_WIDTH = 112;
export const CELL_GAP = 8;

const HEADER_DETAILS_HEIGHT = LINE_HEIGHT + 8;
const FOOTER_HEIGHT = LINE_HEIGHT + 8;

/** Returns the height that is left for the columns below a name of `nameLineCount` lines. */
export function getColumnHeight(nameLineCount) {
  const headerHeight = nameLineCount * NAME_LINE_HEIGHT + HEADER_DETAILS_HEIGHT;
  return PAGE_HEIGHT - 2 * PAGE_MARGIN - headerHeight - FOOTER_HEIGHT;
}

export const PAGE_STYLE = `
  @page { margin: 0; }
  body { width: ${PAGE_WIDTH}px; margin: 0 auto; background: ${COLORS.surface}; color: ${COLORS.onSurface}; font: ${FONT_SIZE}px/${LINE_HEIGHT}px ${PRINT_FONTS.text}; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
  .page { padding: ${PAGE_MARGIN}px ${PAGE_MARGIN}px 0; }
  .page + .page { page-break-before: always; }
  header { padding-bottom: 5px; border-bottom: 3px solid ${COLORS.accent}; }
  h1, h2 { margin: 0; font-family: ${PRINT_FONTS.display}; color: ${COLORS.header}; }
  h1 { font-size: ${NAME_FONT_SIZE}px; line-height: ${NAME_LINE_HEIGHT}px; }
  h2 { font-size: 14px; line-height: 18px; }
  p { margin: 0; }
  svg { display: block; }
  footer { padding-top: 8px; }
  .line { display: flex; justify-content: space-between; align-items: baseline; white-space: nowrap; }
  .heading { box-sizing: border-box; height: ${HEADING_HEIGHT}px; padding-top: 8px; }
  .columns { display: flex; justify-content: space-between; }
  .column { width: ${COLUMN_WIDTH}px; }
  .row { display: flex; padding: 1px 0 2px; border-top: 1px solid ${COLORS.outlineVariant}; }
  .title { flex: none; width: ${TITLE_WIDTH}px; margin-right: ${CELL_GAP}px; font-weight: bold; }
  .body, .cell { flex: 1; min-width: 0; }
  .cell + .cell { text-align: right; }
  .note { color: ${COLORS.onSurfaceVariant}; }
  .flag { padding: 0 4px; border: 1px solid; border-radius: 7px; font-size: 9px; line-height: 1; color: ${COLORS.primary}; white-space: nowrap; }
  .error { font-weight: bold; color: ${COLORS.error}; }
  .warning { font-weight: bold; color: ${COLORS.onWarningContainer}; }
  .neutral { color: ${COLORS.onSurfaceVariant}; }
  .info { color: ${COLORS.onInfoContainer}; }
`;
