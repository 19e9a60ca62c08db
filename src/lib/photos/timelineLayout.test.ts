import { findRow, getContentHeight, layOutTimeline, listYearHeaders } from './timelineLayout';

const METRICS = { columnCount: 4, rowHeight: 100, monthHeaderHeight: 50 };
const createMonth = (year: number, monthIndex: number, photoCount: number) => ({
  startTime: Date.UTC(year, monthIndex),
  photoCount,
});
const rows = layOutTimeline(
  [
    createMonth(2024, 2, 5),
    createMonth(2024, 0, 1),
    createMonth(2023, 5, 1),
    createMonth(2020, 0, 4),
  ],
  METRICS,
);

it('starts each month on a new row under its header', () => {
  expect(
    rows.slice(0, 5).map(({ kind, start, end, offset }) => [kind, start, end, offset]),
  ).toEqual([
    ['monthHeader', 0, 0, 0],
    ['photos', 0, 4, 50],
    ['photos', 4, 5, 150],
    ['monthHeader', 5, 5, 250],
    ['photos', 5, 6, 300],
  ]);
  expect(getContentHeight(rows)).toBe(700);
});

it('splits a large month into pages that hold whole rows', () => {
  const pages = new Set(
    layOutTimeline([createMonth(2024, 0, 200)], METRICS)
      .slice(1)
      .map(({ page }) => page),
  );
  expect([...pages]).toEqual([
    { start: 0, end: 96 },
    { start: 96, end: 192 },
    { start: 192, end: 200 },
  ]);
});

it.each([
  [-10, 0],
  [149, 50],
  [150, 150],
  [9999, 600],
])('finds the row at position %i', (position, expectedOffset) => {
  expect(findRow(rows, 'offset', position)?.offset).toBe(expectedOffset);
});

it('leaves out a year whose label would overlap the one before', () => {
  expect(listYearHeaders(rows, 200).map(({ year }) => year)).toEqual([2024, 2023]);
});
