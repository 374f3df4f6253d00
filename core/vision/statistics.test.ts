import { computeMedian, computePercentile } from './statistics'

test('computeMedian sorts numerically', () => {
	expect(computeMedian([10, 2, 9])).toBe(9)
})

test('computeMedian averages the two middle values of an even count', () => {
	expect(computeMedian([4, 1, 3, 2])).toBe(2.5)
})

test('computeMedian returns NaN for no values', () => {
	expect(computeMedian([])).toBeNaN()
})

test.each([
	[0, 10],
	[75, 25],
	[100, 30]
])('percentile %d of 10, 20 and 30 is %d', (percentile, expected) => {
	expect(computePercentile([30, 10, 20], percentile)).toBe(expected)
})

test('computePercentile does not reorder its input', () => {
	const values = Float64Array.of(3, 1, 2)

	computePercentile(values, 50)

	expect([...values]).toEqual([3, 1, 2])
})
