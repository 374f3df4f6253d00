import { useRoute } from '@react-navigation/native'
import { useState } from 'react'

import { Button } from '../../core/components/Button'
import { ConfirmSheet } from '../../core/components/ConfirmSheet'
import { IconButton } from '../../core/components/IconButton'
import { Sheet } from '../../core/components/Sheet'
import { scanText } from '../../core/i18n/scanText'
import { useAppNavigation } from '../../core/navigation/routes'
import type { Scan } from '../../core/storage/schemas/scan'
import { useCloseScan } from './useCloseScan'

type Props = { scan: Scan; disabled: boolean }

/** The header button that leads to an earlier step, or away from the scan. */
export function ScanMenu({ scan, disabled }: Props) {
	const navigation = useAppNavigation()
	const route = useRoute()
	const closeScan = useCloseScan()
	const [sheet, setSheet] = useState<'menu' | 'discard' | null>(null)
	const isUnsaved = scan.outputUri === null
	const closeSheet = () => setSheet(null)

	function returnTo(routeName: 'CornerAdjust' | 'ScanCapture' | 'Home') {
		closeSheet()
		if (navigation.isFocused()) navigation.popTo(routeName)
	}

	function discardScan() {
		closeSheet()
		closeScan()
	}

	return (
		<>
			<IconButton
				icon="dots-horizontal"
				label={scanText.menu.title}
				disabled={disabled}
				onPress={() => setSheet('menu')}
			/>
			{sheet === 'menu' && (
				<Sheet title={scanText.menu.title} onClose={closeSheet}>
					{route.name !== 'CornerAdjust' && (
						<Button
							variant="neutral"
							icon="vector-square"
							label={scanText.corners.title}
							onPress={() => returnTo('CornerAdjust')}
						/>
					)}
					<Button
						variant="neutral"
						icon="camera-retake-outline"
						label={scanText.menu.retake}
						onPress={() => returnTo('ScanCapture')}
					/>
					{isUnsaved && (
						<>
							<Button
								variant="neutral"
								icon="clock-outline"
								label={scanText.menu.finishLater}
								onPress={() => returnTo('Home')}
							/>
							<Button
								variant="danger"
								icon="trash-can-outline"
								label={scanText.menu.discard}
								onPress={() => setSheet('discard')}
							/>
						</>
					)}
				</Sheet>
			)}
			{sheet === 'discard' && (
				<ConfirmSheet {...scanText.confirmDiscard} onConfirm={discardScan} onCancel={closeSheet} />
			)}
		</>
	)
}
