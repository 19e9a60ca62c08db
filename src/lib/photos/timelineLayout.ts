import type { Timeline } from '../../db/queries/photos';

interface TimelineMetrics {
  columnCount: number;
  /** Including the gap below the row. */
  rowHeight: number;
  monthHeaderHeight: number;
}

/** A range of indexes into `Timeline.photoIds`; `end` is exclusive. */
export interface IndexRange {
  start: number;
  end: number;
}

export interface TimelineRow extends IndexRange {
  kind: 'monthHeader' | 'photos';
  month: Timeline['months'][number];
  /** The rows that are loaded together with this one. */
  page: IndexRange;
  offset: number;
  height: number;
}

const ROWS_PER_PAGE = 24;

/** Every height is known in advance, so the list can jump to any date without measuring. */
export function layOutTimeline(
  months: Timeline['months'],
  { columnCount, rowHeight, monthHeaderHeight }: TimelineMetrics,
): TimelineRow[] {
  const rows: TimelineRow[] = [];
  const pageSize = ROWS_PER_PAGE * columnCount;
  let offset = 0;
  let monthStart = 0;
  for (const month of months) {
    const monthEnd = monthStart + month.photoCount;
    const emptyRange = { start: monthStart, end: monthStart };
    rows.push({
      kind: 'monthHeader',
      month,
      ...emptyRange,
      page: emptyRange,
      offset,
      height: monthHeaderHeight,
    });
    offset += monthHeaderHeight;
    for (let pageStart = monthStart; pageStart < monthEnd; pageStart += pageSize) {
      const page = { start: pageStart, end: Math.min(pageStart + pageSize, monthEnd) };
      for (let start = page.start; start < page.end; start += columnCount) {
        rows.push({
          kind: 'photos',
          month,
          start,
          end: Math.min(start + columnCount, page.end),
          page,
          offset,
          height: rowHeight,
        });
        offset += rowHeight;
      }
    }
    monthStart = monthEnd;
  }
  return rows;
}

/** The last row whose `field` is at most `value`, or else the first row. */
export function findRow(
  rows: TimelineRow[],
  field: 'offset' | 'start',
  value: number,
): TimelineRow | undefined {
  let low = 0;
  let high = rows.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((rows[middle]?.[field] ?? Infinity) <= value) low = middle;
    else high = middle - 1;
  }
  return rows[low];
}

export function getContentHeight(rows: TimelineRow[]): number {
  const lastRow = rows.at(-1);
  return lastRow ? lastRow.offset + lastRow.height : 0;
}

/** The newest month of each year, leaving out those less than `minDistance` after the previous. */
export function listYearHeaders(
  rows: TimelineRow[],
  minDistance: number,
): { year: number; offset: number }[] {
  const headers: { year: number; offset: number }[] = [];
  let previousYear: number | undefined;
  for (const { kind, month, offset } of rows) {
    if (kind !== 'monthHeader') continue;
    const year = new Date(month.startTime).getUTCFullYear();
    if (year !== previousYear && offset - (headers.at(-1)?.offset ?? -Infinity) >= minDistance)
      headers.push({ year, offset });
    previousYear = year;
  }
  return headers;
}
