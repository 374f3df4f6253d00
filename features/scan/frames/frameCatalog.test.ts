import { FRAMES } from './frameCatalog'

test.each(['id', 'name', 'bands'])('the 15 frames differ in %s', key => {
	const distinctValues = new Set(FRAMES.map(frame => JSON.stringify(frame[key])))

	expect(FRAMES).toHaveLength(15)
	expect(distinctValues.size).toBe(15)
})

test('exactly 5 frames have no logo', () => {
	expect(FRAMES.filter(frame => !frame.hasLogo)).toHaveLength(5)
})
