import { useEffect, useState } from 'react'

import { StatusPill } from '../../../core/components/StatusPill'
import { drawingText } from '../../../core/i18n/drawingText'
import { formatDuration } from '../../../core/i18n/formatQuantity'

/** Shorter than a second, so that timer drift never skips a displayed second. */
const TICK_INTERVAL_MS = 250

type Props = { startedAtMs: number; withAudio: boolean }

export function RecordingStatus({ startedAtMs, withAudio }: Props) {
	const [elapsedSeconds, setElapsedSeconds] = useState(0)
	useEffect(() => {
		const timer = setInterval(
			() => setElapsedSeconds(Math.floor((Date.now() - startedAtMs) / 1000)),
			TICK_INTERVAL_MS
		)
		return () => clearInterval(timer)
	}, [startedAtMs])

	const formatStatus = withAudio ? drawingText.status.recording : drawingText.status.recordingSilent
	return (
		<StatusPill
			icon="circle"
			iconColor="danger"
			text={formatStatus(formatDuration(elapsedSeconds * 1000))}
		/>
	)
}
