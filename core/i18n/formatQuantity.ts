function padTwoDigits(value: number): string {
	return String(value).padStart(2, '0')
}

/** Formats `durationMs` in whole seconds: "0:48", "10:00", "1:02:14". */
export function formatDuration(durationMs: number): string {
	const secondCount = Math.floor(durationMs / 1000)
	const minuteCount = Math.floor(secondCount / 60)
	const seconds = padTwoDigits(secondCount % 60)
	if (minuteCount < 60) return `${minuteCount}:${seconds}`
	return `${Math.floor(minuteCount / 60)}:${padTwoDigits(minuteCount % 60)}:${seconds}`
}

/** Formats `byteCount` in decimal units, as iOS and Android do: "820 KB", "2.4 MB", "1.2 GB". */
export function formatByteCount(byteCount: number): string {
	const kilobyteCount = Math.ceil(byteCount / 1e3)
	if (kilobyteCount < 1000) return `${kilobyteCount} KB`
	const megabyteCount = Math.round(byteCount / 1e6)
	if (megabyteCount < 10) return `${(byteCount / 1e6).toFixed(1)} MB`
	if (megabyteCount < 1000) return `${megabyteCount} MB`
	return `${(byteCount / 1e9).toFixed(1)} GB`
}
