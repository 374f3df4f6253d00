export type CheckResult = { name: string; passed: boolean; detail: string }

/** Passes if `actual` and `expected` have the same members. */
export function checkMembers(name: string, actual: string[], expected: string[]): CheckResult {
	const members = [...new Set(actual)].sort()
	const differences = [
		...members.filter(member => !expected.includes(member)).map(member => `unexpected ${member}`),
		...expected.filter(member => !members.includes(member)).map(member => `missing ${member}`)
	]
	const passed = differences.length === 0
	return { name, passed, detail: (passed ? members : differences).join(', ') || 'none' }
}

export function checkValue(name: string, actual: unknown, expected: unknown): CheckResult {
	const passed = actual === expected
	return { name, passed, detail: passed ? `${actual}` : `${actual}, expected ${expected}` }
}

export function checkSize(name: string, byteCount: number, maxMegabytes: number): CheckResult {
	const megabytes = byteCount / 1e6
	const detail = `${megabytes.toFixed(2)} MB, limit ${maxMegabytes} MB`
	return { name, passed: megabytes <= maxMegabytes, detail }
}
