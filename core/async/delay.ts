/** Long enough for React to commit and for the UI thread to draw one frame. */
const RENDER_DELAY_MS = 32

export function waitForDuration(durationMs: number): Promise<void> {
	return new Promise(resolve => setTimeout(resolve, durationMs))
}

/** Lets pending taps and timers run between the stages of a long computation. */
export function yieldToEventLoop(): Promise<void> {
	return waitForDuration(0)
}

/** Lets a progress indicator appear before synchronous work blocks the JavaScript thread. */
export function waitForRender(): Promise<void> {
	return waitForDuration(RENDER_DELAY_MS)
}
