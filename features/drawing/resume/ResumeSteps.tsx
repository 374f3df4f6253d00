import { StyleSheet, View } from 'react-native'

import { AppText } from '../../../core/components/AppText'
import { Icon } from '../../../core/components/Icon'
import { StatusPill } from '../../../core/components/StatusPill'
import { Touchable } from '../../../core/components/Touchable'
import { drawingText } from '../../../core/i18n/drawingText'
import { resumeText } from '../../../core/i18n/resumeText'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { MIN_TOUCH_SIZE, RADIUS } from '../../../core/theme/layout'
import { DARK_THEME } from '../../../core/theme/theme'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { useResumeOptions } from './useResumeOptions'

/** The two steps of Resume, in the header. The first one leads back to the alignment by hand. */
export function ResumeSteps() {
	const { resume } = useDrawingSession()
	const isAligned = useSnapshot(resume).step === 'refine'
	const { canFineTune } = useResumeOptions()
	if (!canFineTune)
		return <StatusPill icon="vector-arrange-above" text={drawingText.status.align} />

	return (
		<View role="tablist" style={styles.steps}>
			<Touchable
				role="tab"
				aria-selected={!isAligned}
				onPress={() => resume.setStep('align')}
				style={styles.target}
			>
				<View style={[styles.step, !isAligned && styles.currentStep]}>
					{isAligned && <Icon name="check-circle" size={16} color="success" />}
					<AppText variant="captionStrong">{resumeText.steps.align}</AppText>
				</View>
			</Touchable>
			<Touchable role="tab" aria-selected={isAligned} disabled={!isAligned} style={styles.target}>
				<View style={[styles.step, isAligned && styles.currentStep]}>
					<AppText variant="captionStrong">{resumeText.steps.fineTune}</AppText>
				</View>
			</Touchable>
		</View>
	)
}

const styles = StyleSheet.create({
	steps: {
		width: '100%',
		maxWidth: 240,
		borderRadius: RADIUS.round,
		backgroundColor: DARK_THEME.colors.panel,
		flexDirection: 'row'
	},
	target: { flexGrow: 1, height: MIN_TOUCH_SIZE, padding: 4 },
	step: {
		flex: 1,
		borderRadius: RADIUS.round,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: 4
	},
	currentStep: { backgroundColor: DARK_THEME.colors.accent }
})
