import { computeTiltGuidance } from './tiltGuidance'

test.each([
	['matched', 20.5, 0.5],
	['lowerTop', 25, 1],
	['raiseTop', 15, 1],
	['lowerLeft', 21, 4],
	['lowerRight', 21, -4]
])(
	'the instruction is %s at pitch %d and roll %d after saving at pitch 20',
	(expected, pitchDeg, rollDeg) => {
		expect(
			computeTiltGuidance({ pitchDeg, rollDeg }, { pitchDeg: 20, rollDeg: 0 }).instruction
		).toBe(expected)
	}
)
