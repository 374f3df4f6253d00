import { useState, type ReactNode } from 'react'

import { Button } from '../../core/components/Button'
import { EmptyState } from '../../core/components/EmptyState'
import { Screen } from '../../core/components/Screen'
import { scanText } from '../../core/i18n/scanText'
import { useAppNavigation } from '../../core/navigation/routes'
import { useServices } from '../../core/services/ServicesContext'
import type { Scan } from '../../core/storage/schemas/scan'
import { useStores } from '../../core/store/StoresContext'
import { useSnapshot } from '../../core/store/useSnapshot'
import { ScanMenu } from './ScanMenu'
import { hasScanFiles } from './scanRecord'
import { useSavedScanCleanup } from './useSavedScanCleanup'

type Props = {
	title: string
	/** Disables the menu while the screen works on the scan. */
	busy: boolean
	children: (scan: Scan) => ReactNode
}

/** The frame of a screen that edits the stored scan: its header, menu and missing-file state. */
export function ScanStep({ title, busy, children }: Props) {
	const { fileStorage } = useServices()
	const store = useStores().scan
	const navigation = useAppNavigation()
	const { record } = useSnapshot(store)
	const [hasFiles] = useState(() => record !== null && hasScanFiles(fileStorage, record))
	// A deleted scan stays on screen during the closing transition.
	const [scan, setScan] = useState(record)
	if (record !== null && record !== scan) setScan(record)

	useSavedScanCleanup()

	function restartScan() {
		store.deleteRecord()
		if (navigation.isFocused()) navigation.popTo('ScanCapture')
	}

	if (!scan || !hasFiles) {
		const { action, ...message } = scanText.missing
		return (
			<Screen title={title}>
				<EmptyState illustration="error" {...message}>
					<Button label={action} onPress={restartScan} />
				</EmptyState>
			</Screen>
		)
	}
	return (
		<Screen title={title} headerAction={<ScanMenu scan={scan} disabled={busy} />}>
			{children(scan)}
		</Screen>
	)
}
