import { createRoot } from 'react-dom/client'
import { AppState } from 'react-native'

import { assembleFakeServices, type FakeDisk, type FakeServices } from '../createFakeServices'
import { FakeSettingsStore, NEW_INSTALL_SETTINGS, type FakeSettings } from '../FakeSettingsStore'
import { DevPanel } from '../panel/DevPanel'
import { SavedFileLog } from '../SavedFileLog'
import { getFileUri } from './blobUris'
import { BrowserDatabase } from './BrowserDatabase'
import { createBrowserImageRenderer } from './browserImageRenderer'
import { createBrowserMediaBackend } from './browserMediaBackend'
import { emulatePhoneBehavior } from './emulatePhoneBehavior'

/** The width at which public/page.css shows the dev panel. */
const WIDE_WINDOW_QUERY = '(min-width: 821px)'

async function loadSettings(database: BrowserDatabase): Promise<FakeSettingsStore> {
	const storedSettings = await database.loadMap<'current', FakeSettings>('settings')
	const settings = new FakeSettingsStore(
		storedSettings.get('current') ?? window.firstLaunchSettings ?? NEW_INSTALL_SETTINGS
	)
	const applySettings = () => {
		storedSettings.set('current', settings.getSnapshot())
		document.body.classList.toggle('safe-area', settings.getSnapshot().hasSafeAreaInsets)
	}
	applySettings()
	settings.subscribe(applySettings)
	return settings
}

async function loadDisk(database: BrowserDatabase): Promise<FakeDisk> {
	return {
		records: await database.loadMap('records'),
		files: await database.loadMap('files'),
		savedFileLog: new SavedFileLog(await database.loadMap('savedFiles'))
	}
}

/** A narrow window has no panel in its DOM, so tests cannot match the panel's text. */
function mountDevPanel(services: FakeServices): void {
	const container = document.getElementById('dev-panel')
	if (!container) throw new Error('The page has no element with id="dev-panel"')
	const root = createRoot(container)
	const wideWindow = window.matchMedia(WIDE_WINDOW_QUERY)
	const renderPanel = () => root.render(wideWindow.matches && <DevPanel services={services} />)
	renderPanel()
	wideWindow.addEventListener('change', renderPanel)
}

/** Returns fake services whose data survives a reload, and mounts the panel that controls them. */
export async function setUpBrowser(): Promise<FakeServices> {
	const database = await BrowserDatabase.open()
	const [settings, disk] = await Promise.all([loadSettings(database), loadDisk(database)])
	const services = {
		...assembleFakeServices(settings, disk, createBrowserMediaBackend(settings), getFileUri),
		imageRenderer: createBrowserImageRenderer(settings)
	}
	// Both platforms end a recording when the app leaves the foreground.
	AppState.addEventListener('change', state => {
		if (state !== 'active') services.camera.stopRecording()
	})
	emulatePhoneBehavior()
	window.fakeServices = services
	window.stopPersistence = () => database.close()
	mountDevPanel(services)
	return services
}
