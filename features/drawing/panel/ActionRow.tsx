import { StyleSheet, View } from 'react-native'

import { playHaptic } from '../../../core/components/haptics'
import { IconButton } from '../../../core/components/IconButton'
import { drawingText } from '../../../core/i18n/drawingText'
import { useEntitlementGuard } from '../../../core/navigation/useEntitlementGuard'
import { useStores } from '../../../core/store/StoresContext'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { CENTERED_COLUMN } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { useLiveValues } from '../stage/LiveValues'
import { CaptionedAction } from './CaptionedAction'
import { PhotoAction } from './PhotoAction'
import { usePanelLayout } from './usePanelLayout'

export function ActionRow({ marginTop }: { marginTop: number }) {
	const { colors } = useAppTheme()
	const { entitlement } = useStores()
	const runWhenEntitled = useEntitlementGuard()
	const session = useDrawingSession()
	const live = useLiveValues()
	const { locked } = useSnapshot(session.drawing).overlay
	const { actionRowHeight, bottomPadding } = usePanelLayout()
	const lockLabel = locked ? drawingText.actions.unlock : drawingText.actions.lock

	async function openKeyPoints() {
		// The Paywall unmounts the camera, which would discard a recording on iOS.
		if (!entitlement.isEntitled()) await session.recorder.stopRecording('left')
		await runWhenEntitled(() => session.setEditingKeyPoints(true))
	}

	function toggleLock() {
		playHaptic('lock')
		if (locked) return session.unlockOverlay()
		// Another finger can still be holding the reference, with its gesture uncommitted.
		session.drawing.updatePlacement(live.overlay.get())
		void session.lockOverlay()
	}

	return (
		<View
			style={[
				styles.row,
				{
					height: actionRowHeight,
					marginTop,
					paddingBottom: bottomPadding,
					backgroundColor: colors.panel
				}
			]}
		>
			<CaptionedAction caption={drawingText.actions.keyPoints}>
				<IconButton
					icon="vector-polyline"
					fill="surfaceMuted"
					label={drawingText.actions.keyPoints}
					hitSlop={12}
					onPress={openKeyPoints}
				/>
			</CaptionedAction>
			<PhotoAction />
			<CaptionedAction caption={lockLabel}>
				<IconButton
					icon={locked ? 'lock' : 'lock-open-variant-outline'}
					fill={locked ? 'accent' : 'surfaceMuted'}
					label={lockLabel}
					onPress={toggleLock}
				/>
			</CaptionedAction>
		</View>
	)
}

const styles = StyleSheet.create({
	row: { ...CENTERED_COLUMN, flexDirection: 'row' }
})
