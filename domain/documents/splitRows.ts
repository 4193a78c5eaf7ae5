import type { RowView } from './buildRowViews';

/** Fits a Letter page with its headings, also on iOS, which prints about 8% larger. */
const MAX_TABLE_HEIGHT_PT = 570;
const LINE_HEIGHT_PT = 13.3;
const ROW_PADDING_PT = 6.75;
/** For the narrowest item column, beside a floor plan. */
const CHARACTERS_PER_LINE = 32;
const TICKS_PER_LINE = 10;

function estimateLineCount(text: string): number {
  if (text === '') return 0;
  return text
    .split('\n')
    .reduce((count, line) => count + Math.max(Math.ceil(line.length / CHARACTERS_PER_LINE), 1), 0);
}

function estimateRowHeight({ name, handling, note, ticks }: RowView): number {
  const textLineCount =
    estimateLineCount(name) + estimateLineCount(handling) + estimateLineCount(note);
  const lineCount = Math.max(textLineCount, Math.ceil(ticks.length / TICKS_PER_LINE), 1);
  return lineCount * LINE_HEIGHT_PT + ROW_PADDING_PT;
}

/**
 * Splits `rows` into tables that each fit on a page, because iOS does not repeat a table's header
 * after a page break. Returns one empty table for no rows.
 */
export function splitRows(rows: RowView[]): RowView[][] {
  let table: RowView[] = [];
  let tableHeightPt = 0;
  const tables = [table];

  for (const row of rows) {
    const rowHeightPt = estimateRowHeight(row);
    if (table.length > 0 && tableHeightPt + rowHeightPt > MAX_TABLE_HEIGHT_PT) {
      table = [];
      tableHeightPt = 0;
      tables.push(table);
    }
    table.push(row);
    tableHeightPt += rowHeightPt;
  }
  return tables;
}
