import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '../../../core/components/Button'
import { DoubleTapBlocker } from '../../../core/components/DoubleTapBlocker'
import { ToolButton } from '../../../core/components/ToolButton'
import { commonText } from '../../../core/i18n/commonText'
import { scanText } from '../../../core/i18n/scanText'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { CENTERED_COLUMN, SCREEN_MARGIN } from '../../../core/theme/layout'
import type { ScanExporter } from '../export/ScanExporter'
import { useCloseScan } from '../useCloseScan'

type Props = { exporter: ScanExporter; isSaved: boolean }

/** Share, and Save, which becomes Done until the saved scan changes again. */
export function FinishActions({ exporter, isSaved }: Props) {
	const insets = useSafeAreaInsets()
	const closeScan = useCloseScan()
	const { activity } = useSnapshot(exporter)
	const mainAction = isSaved
		? { icon: 'check' as const, label: commonText.done, onPress: closeScan }
		: { label: scanText.finish.save, onPress: () => exporter.saveToPhotos() }

	return (
		<View style={[styles.actions, { paddingBottom: insets.bottom + 8 }]}>
			<ToolButton
				icon="export-variant"
				label={scanText.finish.share}
				fill="surfaceMuted"
				busy={activity === 'sharing'}
				disabled={activity !== null}
				onPress={() => exporter.shareScan()}
				style={styles.share}
			/>
			<Button
				{...mainAction}
				busy={activity === 'saving'}
				disabled={activity !== null}
				style={styles.main}
			/>
			{/* Apply, Save and Done follow each other in the same position. */}
			<DoubleTapBlocker key={mainAction.label} />
		</View>
	)
}

const styles = StyleSheet.create({
	actions: {
		...CENTERED_COLUMN,
		paddingTop: 4,
		paddingHorizontal: SCREEN_MARGIN,
		flexDirection: 'row',
		gap: 8
	},
	share: { width: 72 },
	main: { flex: 1 }
})
