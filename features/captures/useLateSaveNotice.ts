import { useEffect } from 'react'

import { waitUntilForeground } from '../../core/async/foreground'
import { showToast } from '../../core/components/toast/showToast'
import { captureText } from '../../core/i18n/captureText'
import type { Capture } from '../../core/storage/schemas/capture'
import type { CaptureStore } from '../../core/store/captures/CaptureStore'

async function showLateSaveNotice({ kind, destinationName }: Capture): Promise<void> {
	await waitUntilForeground()
	const title = captureText.notices.saved(captureText.kinds[kind], destinationName)
	showToast({ kind: 'success', title })
}

/** Tells the user, on any screen, when a capture that was shown as failed is saved after all. */
export function useLateSaveNotice(captures: CaptureStore): void {
	useEffect(() => captures.addLateSaveListener(showLateSaveNotice), [captures])
}
