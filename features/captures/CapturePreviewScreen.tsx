import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '../../core/components/IconButton'
import { Screen } from '../../core/components/Screen'
import { captureText } from '../../core/i18n/captureText'
import { formatDate } from '../../core/i18n/formatDate'
import type { ScreenProps } from '../../core/navigation/routes'
import { useGoBack } from '../../core/navigation/useGoBack'
import { useServices } from '../../core/services/ServicesContext'
import { useSnapshot } from '../../core/store/useSnapshot'
import { CENTERED_COLUMN, SCREEN_MARGIN } from '../../core/theme/layout'
import { CaptureActions } from './CaptureActions'
import { CaptureDetails } from './CaptureDetails'
import { PhotoViewer, VideoViewer } from './CaptureMedia'
import { QueueSheets } from './QueueSheets'
import { useQueueModel } from './useQueueModel'

/** Shows one queued capture, and closes when that capture is saved or deleted. */
export function CapturePreviewScreen({ route }: ScreenProps<'CapturePreview'>) {
	const { fileStorage } = useServices()
	const insets = useSafeAreaInsets()
	const goBack = useGoBack()
	const model = useQueueModel()
	const { items, retryableCaptures, sheet } = useSnapshot(model)
	const item = items.find(({ id }) => id === route.params.captureId)
	const isQueued = item?.type === 'capture'

	useFocusEffect(
		useCallback(() => {
			if (!isQueued) goBack()
		}, [isQueued, goBack])
	)

	if (!isQueued) return <Screen>{null}</Screen>

	const { capture } = item
	const Viewer = capture.kind === 'photo' ? PhotoViewer : VideoViewer
	const destinationButton = retryableCaptures.includes(capture) && (
		<IconButton
			icon="folder-move-outline"
			label={captureText.queue.changeDestination}
			onPress={() => model.openSheet({ kind: 'destination', captures: [capture] })}
		/>
	)

	return (
		<Screen title={formatDate(capture.createdAt)} headerAction={destinationButton}>
			<View style={styles.viewer}>
				<Viewer uri={fileStorage.getUri(capture.localUri)} />
			</View>
			<View style={[styles.panel, { marginBottom: insets.bottom }]}>
				<CaptureDetails item={item} />
				<CaptureActions item={item} model={model} />
			</View>
			{sheet && <QueueSheets key={sheet.kind} sheet={sheet} model={model} />}
		</Screen>
	)
}

const styles = StyleSheet.create({
	viewer: { flex: 1 },
	panel: { ...CENTERED_COLUMN, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12, gap: 12 }
})
