import { formatDateRange } from './local-date';

test.each([
  ['2026-10-04', '2026-10-04', '4 Oct 2026'],
  ['2026-01-01', '2026-12-31', '1 Jan – 31 Dec 2026'],
  ['2026-10-04', '2027-03-31', '4 Oct 2026 – 31 Mar 2027'],
])('formats %s to %s as "%s"', (startDate, endDate, expectedLabel) => {
  expect(formatDateRange(startDate, endDate)).toBe(expectedLabel);
});
