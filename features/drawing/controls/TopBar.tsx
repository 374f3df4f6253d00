import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { TorchButton } from '../../../core/components/camera/TorchButton'
import { IconButton } from '../../../core/components/IconButton'
import { drawingText } from '../../../core/i18n/drawingText'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { HEADER_HEIGHT } from '../../../core/theme/layout'
import { ResumeSteps } from '../resume/ResumeSteps'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { DrawingStatus } from './DrawingStatus'

export function TopBar() {
	const insets = useSafeAreaInsets()
	const { view, resume, recorder, exit } = useDrawingSession()
	const { torchOn, isZooming, isOverlayHidden } = useSnapshot(view)
	const isResuming = useSnapshot(resume).step !== 'finished'
	const hasResumeSteps = isResuming && !isZooming && !isOverlayHidden
	// Changing a camera prop can end a recording on Android.
	const isRecording = useSnapshot(recorder).phase !== 'idle'
	return (
		<View style={[styles.bar, { marginTop: insets.top }]}>
			<IconButton
				icon="close"
				fill="panel"
				label={drawingText.close}
				onPress={() => exit.requestExit('closeButton')}
			/>
			<View style={styles.status}>{hasResumeSteps ? <ResumeSteps /> : <DrawingStatus />}</View>
			<TorchButton
				torchOn={torchOn}
				disabled={isRecording}
				onChange={isOn => view.updateState({ torchOn: isOn })}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	bar: {
		height: HEADER_HEIGHT,
		paddingHorizontal: 12,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 6,
		pointerEvents: 'box-none'
	},
	status: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' }
})
