/** Returns a function that yields the same values in [0, 1) for the same `seed` (Mulberry32). */
export function createRandomGenerator(seed: number): () => number {
	let state = seed
	return () => {
		state = (state + 0x6d2b79f5) | 0
		let bits = Math.imul(state ^ (state >>> 15), state | 1)
		bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61)
		return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32
	}
}
