import { formatByteCount, formatDuration } from './formatQuantity'

test.each([
	[999, '0:00'],
	[48_000, '0:48'],
	[600_000, '10:00'],
	[3_734_000, '1:02:14']
])('formats %i ms as %s', (durationMs, expected) => {
	expect(formatDuration(durationMs)).toBe(expected)
})

test.each([
	[1, '1 KB'],
	[820_000, '820 KB'],
	[999_999, '1.0 MB'],
	[2_400_000, '2.4 MB'],
	[268_400_000, '268 MB'],
	[999_900_000, '1.0 GB']
])('formats %i bytes as %s', (byteCount, expected) => {
	expect(formatByteCount(byteCount)).toBe(expected)
})
