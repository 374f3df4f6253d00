import { AppState } from 'react-native'

import { isSuspended } from '../../../core/async/foreground'
import type { FileStorage } from '../../../core/services/fileStorage'

/** Android discards a recording that runs out of space, and counts reserved blocks as free. */
export const STOP_FREE_BYTE_COUNT = 250e6
/** Leaves room for about a minute of 1080p video above `STOP_FREE_BYTE_COUNT`. */
export const START_FREE_BYTE_COUNT = 400e6
export const FREE_SPACE_INTERVAL_MS = 2000

export type Interruption = 'background' | 'lowSpace'

/** Calls `listener` whenever a recording must end. Returns the unsubscriber. */
export function watchInterruptions(
	fileStorage: FileStorage,
	listener: (interruption: Interruption) => void
): () => void {
	const subscription = AppState.addEventListener('change', state => {
		if (isSuspended(state)) listener('background')
	})
	const timer = setInterval(() => {
		if (fileStorage.getFreeByteCount() < STOP_FREE_BYTE_COUNT) listener('lowSpace')
	}, FREE_SPACE_INTERVAL_MS)

	return () => {
		subscription.remove()
		clearInterval(timer)
	}
}
