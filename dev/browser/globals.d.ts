import type { CanvasKit } from 'canvaskit-wasm'
import type * as Exifr from 'exifr'

import type { FakeServices } from '../createFakeServices'
import type { FakeSettings } from '../FakeSettingsStore'

declare global {
	interface Window {
		// Defined by the script tags of dev/public/index.html.
		CanvasKitInit(): Promise<CanvasKit>
		exifr: typeof Exifr

		// Defined by setUpBrowser, for browser tests and the console.
		fakeServices: FakeServices
		/** Completes the writes made so far and discards later ones, as a kill would. */
		stopPersistence(): Promise<void>

		// Defined by browser tests before the page loads.
		firstLaunchSettings?: Partial<FakeSettings>
		reactCommitCount: number
	}
}
