import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'

import { AppText } from '../../../core/components/AppText'
import { useCameraStatus } from '../../../core/components/camera/CameraStatusContext'
import { playHaptic } from '../../../core/components/haptics'
import { Icon } from '../../../core/components/Icon'
import { IconButton } from '../../../core/components/IconButton'
import { Spinner } from '../../../core/components/Spinner'
import { dismissToast } from '../../../core/components/toast/showToast'
import { Touchable } from '../../../core/components/Touchable'
import { alignmentText } from '../../../core/i18n/alignmentText'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { MIN_TOUCH_SIZE, RADIUS } from '../../../core/theme/layout'
import type { ColorToken } from '../../../core/theme/theme'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { useDrawingSession } from '../session/DrawingSessionContext'
import type { AlignmentKind } from './AlignmentModel'

const RESULT_DURATION_MS = 2500

const STATUS_ICONS = {
	idle: { name: 'auto-fix', color: 'accentText' },
	succeeded: { name: 'check-circle', color: 'success' },
	declined: { name: 'alert-circle', color: 'warning' }
} as const

type Props = { kind: AlignmentKind; fill: ColorToken; onPress: () => void }

/** The button that starts an alignment and shows its progress and result, with Undo beside it. */
export function AlignmentControl({ kind, fill, onPress }: Props) {
	const { colors } = useAppTheme()
	const { alignment, recovery } = useDrawingSession()
	const { status, undoable } = useSnapshot(alignment)
	const { isRenewing, isSaving } = useSnapshot(recovery)
	const isCameraReady = useCameraStatus().status === 'ready'
	const { action, succeeded, failed } = alignmentText[kind]
	const statusLabels = {
		idle: action,
		working: alignmentText.working,
		succeeded,
		declined: alignmentText.declined
	}

	useEffect(() => {
		if (status === 'working') dismissToast(failed)
		if (status === 'idle' || status === 'working') return
		if (status === 'succeeded') {
			playHaptic('snap')
			AccessibilityInfo.announceForAccessibility(succeeded)
		}
		const timer = setTimeout(() => alignment.dismissResult(), RESULT_DURATION_MS)
		return () => clearTimeout(timer)
	}, [alignment, status, succeeded, failed])

	return (
		<View style={[styles.control, { backgroundColor: colors[fill] }]}>
			<Touchable
				aria-label={action}
				busy={status === 'working'}
				disabled={isRenewing || isSaving || !isCameraReady}
				onPress={onPress}
				style={styles.action}
			>
				{status === 'working' ? <Spinner /> : <Icon {...STATUS_ICONS[status]} size={20} />}
				<AppText variant="captionStrong">{statusLabels[status]}</AppText>
			</Touchable>
			{undoable && status !== 'working' && (
				<IconButton
					icon="undo"
					label={alignmentText.undo}
					onPress={() => alignment.undoAlignment()}
					style={styles.undo}
				/>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	control: { borderRadius: RADIUS.round, flexDirection: 'row' },
	action: {
		minHeight: MIN_TOUCH_SIZE,
		paddingLeft: 12,
		paddingRight: 16,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 6
	},
	undo: { marginLeft: -8 }
})
