/** Formats `value` with an explicit sign: "+3", "−2", "0". */
export function formatSigned(value: number, fractionDigitCount = 0): string {
	const magnitude = Math.abs(value).toFixed(fractionDigitCount)
	if (value === 0) return magnitude
	return `${value > 0 ? '+' : '−'}${magnitude}`
}
