import { registerRootComponent } from 'expo'
import { lazy, Suspense } from 'react'
import { Platform } from 'react-native'

import type { Services } from '../core/services/services'

// The imports are dynamic because Skia's web build reads the global CanvasKit when it is first
// imported, and some Expo modules throw when they are imported in a browser.
async function loadServices(): Promise<Services> {
	if (Platform.OS !== 'web') {
		const { createPhoneServices } = await import('./createPhoneServices')
		return createPhoneServices()
	}
	Object.assign(globalThis, { CanvasKit: await window.CanvasKitInit() })
	const { setUpBrowser } = await import('./browser/setUpBrowser')
	return setUpBrowser()
}

const AppWithServices = lazy(async () => {
	const services = await loadServices()
	const { App } = await import('../app/App')
	return { default: () => <App services={services} /> }
})

function DevRoot() {
	return (
		<Suspense>
			<AppWithServices />
		</Suspense>
	)
}

registerRootComponent(DevRoot)
