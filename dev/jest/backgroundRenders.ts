import { AppState } from 'react-native'

import type { Services } from '../../core/services/services'

function moveToBackground(): void {
	AppState.currentState = 'background'
}

/**
 * Returns the number of images that `action` renders in the background. The app moves there after
 * every file read and timer, and returns to the foreground only when `action` waits for that.
 */
export async function countBackgroundRenders(
	services: Pick<Services, 'fileStorage' | 'imageRenderer'>,
	action: () => Promise<unknown>
): Promise<number> {
	const { currentState, addEventListener } = AppState
	const { fileStorage, imageRenderer } = services
	const { readBytes } = fileStorage
	let renderCount = 0
	let backgroundTimer: ReturnType<typeof setTimeout> | undefined

	fileStorage.readBytes = uri => readBytes.call(fileStorage, uri).finally(moveToBackground)
	services.imageRenderer = {
		renderImage(size, draw) {
			if (AppState.currentState === 'background') renderCount++
			return imageRenderer.renderImage(size, draw)
		}
	}
	AppState.addEventListener = (_, listener) => {
		const foregroundTimer = setTimeout(() => {
			AppState.currentState = 'active'
			listener('active')
			backgroundTimer = setTimeout(moveToBackground)
		})
		return { remove: () => clearTimeout(foregroundTimer) }
	}

	moveToBackground()
	try {
		await action()
		return renderCount
	} finally {
		clearTimeout(backgroundTimer)
		Object.assign(AppState, { currentState, addEventListener })
		fileStorage.readBytes = readBytes
		services.imageRenderer = imageRenderer
	}
}
