import { StyleSheet, View } from 'react-native'

import { AppText } from '../../../core/components/AppText'
import { Button } from '../../../core/components/Button'
import { playHaptic } from '../../../core/components/haptics'
import { useIsShortWindow } from '../../../core/hooks/useIsShortWindow'
import { resumeText } from '../../../core/i18n/resumeText'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { AlignmentControl } from '../alignment/AlignmentControl'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { FineTuneControls } from './FineTuneControls'
import { useResumeOptions } from './useResumeOptions'

export function RefineStep() {
	const isShortWindow = useIsShortWindow()
	const session = useDrawingSession()
	const isAligning = useSnapshot(session.alignment).status === 'working'
	const { isAnchorComparable, canFineTune } = useResumeOptions()

	function startDrawing() {
		playHaptic('lock')
		void session.finishResume()
	}

	return (
		<>
			<View style={styles.header}>
				<View style={styles.heading}>
					<AppText role="heading" variant="title">
						{canFineTune ? resumeText.fineTuneTitle : resumeText.checkTitle}
					</AppText>
					{!isShortWindow && (
						<AppText variant="caption" color="textMuted">
							{canFineTune ? resumeText.fineTuneMessage : resumeText.checkMessage}
						</AppText>
					)}
				</View>
				{isAnchorComparable && (
					<AlignmentControl
						kind="autoAlign"
						fill="accentMuted"
						onPress={() => session.runAutoAlign()}
					/>
				)}
			</View>
			{canFineTune && <FineTuneControls />}
			<Button
				label={resumeText.start}
				compact={isShortWindow}
				disabled={isAligning}
				onPress={startDrawing}
			/>
		</>
	)
}

const styles = StyleSheet.create({
	header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
	heading: { flex: 1 }
})
