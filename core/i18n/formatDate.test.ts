import { formatDate } from './formatDate'

const NOW_MS = new Date(2027, 2, 10, 15, 0).getTime()

test.each([
	['Just now', new Date(2027, 2, 10, 14, 59, 30)],
	['12 min ago', new Date(2027, 2, 10, 14, 48)],
	['Today, 9:05 AM', new Date(2027, 2, 10, 9, 5)],
	['Yesterday, 6:20 PM', new Date(2027, 2, 9, 18, 20)],
	['Jan 6, 11:05 AM', new Date(2027, 0, 6, 11, 5)],
	['Dec 24, 2026', new Date(2026, 11, 24, 8, 0)]
])('formatDate returns "%s"', (expectedText, date) => {
	expect(formatDate(date.toISOString(), NOW_MS)).toBe(expectedText)
})
