import { StyleSheet, View } from 'react-native'

import { Button } from '../../core/components/Button'
import { captureText } from '../../core/i18n/captureText'
import { commonText } from '../../core/i18n/commonText'
import type { CaptureQueueModel } from './CaptureQueueModel'
import { hasFile, type CaptureItem } from './queueItems'

type Props = { item: CaptureItem; model: CaptureQueueModel }

/** Retry, Export and Delete for a failed capture. */
export function CaptureActions({ item: { capture, isSettled }, model }: Props) {
	if (capture.status !== 'failed') return null
	return (
		<View style={styles.row}>
			{hasFile(capture) && (
				<>
					<Button
						compact
						icon="refresh"
						label={captureText.queue.retry}
						disabled={!isSettled}
						onPress={() => model.retryCaptures([capture])}
						style={styles.button}
					/>
					<Button
						compact
						variant="neutral"
						icon="export-variant"
						label={captureText.queue.export}
						onPress={() => model.exportCapture(capture)}
						style={styles.button}
					/>
				</>
			)}
			<Button
				compact
				variant="danger"
				icon="trash-can-outline"
				label={commonText.delete}
				disabled={!isSettled}
				onPress={() => model.openSheet({ kind: 'deleteCapture', capture })}
				style={styles.button}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	// Large text moves a button to the next line instead of breaking its label.
	row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
	button: { flexGrow: 1, minWidth: 80, paddingHorizontal: 4 }
})
