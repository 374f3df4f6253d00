import { findConnectedRegions } from './connectedRegions'

const GRID_SIZE = { width: 3, height: 2 }

test('diagonal neighbors form one region', () => {
	expect(findConnectedRegions(GRID_SIZE, index => [0, 4].includes(index))).toEqual([[0, 4]])
})

test('a region does not wrap from the end of a row to the next row', () => {
	expect(findConnectedRegions(GRID_SIZE, index => [2, 3].includes(index))).toEqual([[2], [3]])
})

test('isConnected separates adjacent members', () => {
	const values = [5, 5, 9]
	const hasEqualValue = (index, neighborIndex) => values[index] === values[neighborIndex]

	const regions = findConnectedRegions({ width: 3, height: 1 }, () => true, hasEqualValue)

	expect(regions).toEqual([[0, 1], [2]])
})
