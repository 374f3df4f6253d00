import type { FileChooser, Locator, Page } from '@playwright/test'

import type { Quad } from '../../core/geometry/quad'
import type { Size } from '../../core/geometry/size'
import type { PreviewState } from '../../dev/camera.fake'
import type { FakeSettings, SheetPose } from '../../dev/FakeSettingsStore'
import { getSheetCorners } from '../../dev/scene/sceneGeometry'
import { waitForFrames } from './waitForFrames'

/** Runs in the page before React loads. React DOM and Skia's reconciler both report to this hook. */
function installCommitCounter(): void {
	window.reactCommitCount = 0
	const renderers = new Map<number, unknown>()
	Object.assign(window, {
		__REACT_DEVTOOLS_GLOBAL_HOOK__: {
			renderers,
			supportsFiber: true,
			inject: (renderer: unknown) => renderers.set(renderers.size + 1, renderer).size,
			onCommitFiberRoot: () => (window.reactCommitCount += 1)
		}
	})
}

/** Launches the app and controls the simulated phone around it. */
export class AppDriver {
	constructor(private readonly page: Page) {}

	/** Launches a new install. By default the user is subscribed and has granted every permission. */
	async open(settings: Partial<FakeSettings> = {}): Promise<void> {
		await this.page.addInitScript(installCommitCounter)
		await this.page.addInitScript(value => (window.firstLaunchSettings = value), settings)
		await this.page.goto('/')
		await this.waitForFirstScreen()
	}

	/** Kills the app, with no notice to it, and launches it again with its data and settings. */
	async restart(): Promise<void> {
		await this.page.evaluate(() => window.stopPersistence())
		await this.page.reload()
		await this.waitForFirstScreen()
	}

	moveToBackground(): Promise<void> {
		return this.setVisibility('hidden')
	}

	moveToForeground(): Promise<void> {
		return this.setVisibility('visible')
	}

	getSettings(): Promise<FakeSettings> {
		return this.page.evaluate(() => window.fakeServices.settings.getSnapshot())
	}

	/** Resolves after the camera preview shows the change. */
	async updateSettings(changes: Partial<FakeSettings>): Promise<void> {
		await this.page.evaluate(value => window.fakeServices.settings.updateSettings(value), changes)
		await waitForFrames(this.page)
	}

	async moveSheet(changes: Partial<SheetPose>): Promise<void> {
		const { sheetPose } = await this.getSettings()
		await this.updateSettings({ sheetPose: { ...sheetPose, ...changes } })
	}

	/** Returns the true corners in 720x1280 camera coordinates, or in a picture of `size` pixels. */
	async getSheetCorners(size?: Size): Promise<Quad> {
		return getSheetCorners((await this.getSettings()).sheetPose, size)
	}

	knockPhone(): Promise<void> {
		return this.page.evaluate(() => window.fakeServices.tiltSensor.emitKnock())
	}

	/** Returns the torch and focus state, or null if no preview is running. */
	getCameraState(): Promise<PreviewState | null> {
		return this.page.evaluate(() => window.fakeServices.camera.previewState)
	}

	/** Taps `trigger` and answers the picker with `file`: a path or `{ name, mimeType, buffer }`. */
	async pickFile(trigger: Locator, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
		const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.tap()])
		await chooser.setFiles(file)
	}

	/** Counts the React commits and the record and file writes that happen during `action`. */
	async countWork(action: () => Promise<unknown>) {
		const before = await this.readCounters()
		await action()
		const after = await this.readCounters()
		return {
			commitCount: after.commitCount - before.commitCount,
			writeCount: after.writeCount - before.writeCount
		}
	}

	private async readCounters() {
		await waitForFrames(this.page)
		return this.page.evaluate(() => {
			const { keyValueStorage, fileStorage } = window.fakeServices
			const writeCount = keyValueStorage.writeCount + fileStorage.writeCount
			return { commitCount: window.reactCommitCount, writeCount }
		})
	}

	private waitForFirstScreen(): Promise<void> {
		return this.page.locator('#root').getByRole('button').first().waitFor()
	}

	/** react-native-web derives `AppState` from the document's visibility. */
	private setVisibility(visibilityState: DocumentVisibilityState): Promise<void> {
		return this.page.evaluate(value => {
			Object.defineProperty(document, 'visibilityState', { value, configurable: true })
			document.dispatchEvent(new Event('visibilitychange'))
		}, visibilityState)
	}
}
