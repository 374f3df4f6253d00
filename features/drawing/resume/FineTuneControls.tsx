import { StyleSheet, View } from 'react-native'

import { AppText } from '../../../core/components/AppText'
import { playHaptic } from '../../../core/components/haptics'
import { IconButton } from '../../../core/components/IconButton'
import { ToolButton } from '../../../core/components/ToolButton'
import { formatSigned } from '../../../core/i18n/formatSigned'
import { resumeText } from '../../../core/i18n/resumeText'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { MIN_TOUCH_SIZE, RADIUS } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { getBaseViewport } from '../geometry/viewport'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { useLiveValues } from '../stage/LiveValues'
import { ROTATION_STEP_DEG, type NudgeAxis, type NudgeDirection } from './ResumeModel'

export function FineTuneControls() {
	const { colors } = useAppTheme()
	const { resume } = useDrawingSession()
	const { offset } = useSnapshot(resume)
	const unitsPerPixel = 1 / getBaseViewport(useLiveValues().stageSize).scale
	const readouts = [
		{ label: resumeText.offset.x, value: `${formatSigned(offset.x)} px` },
		{ label: resumeText.offset.y, value: `${formatSigned(offset.y)} px` },
		{
			label: resumeText.offset.angle,
			value: `${formatSigned(offset.rotation * ROTATION_STEP_DEG, 1)}°`
		}
	]

	function getNudgeProps(axis: NudgeAxis, direction: NudgeDirection) {
		return {
			disabled: !resume.canNudge(axis, direction),
			onPress: () => {
				playHaptic('snap')
				resume.nudgeOverlay(axis, direction, unitsPerPixel)
			}
		}
	}

	return (
		<View style={styles.controls}>
			<View style={[styles.pad, { backgroundColor: colors.surfaceMuted }]}>
				<IconButton icon="chevron-up" label={resumeText.nudge.up} {...getNudgeProps('y', -1)} />
				<View style={styles.row}>
					<IconButton
						icon="chevron-left"
						label={resumeText.nudge.left}
						{...getNudgeProps('x', -1)}
					/>
					<View style={[styles.padCenter, { backgroundColor: colors.background }]}>
						<AppText variant="tool">{resumeText.nudge.step}</AppText>
					</View>
					<IconButton
						icon="chevron-right"
						label={resumeText.nudge.right}
						{...getNudgeProps('x', 1)}
					/>
				</View>
				<IconButton icon="chevron-down" label={resumeText.nudge.down} {...getNudgeProps('y', 1)} />
			</View>
			<View style={styles.details}>
				<View style={styles.row} aria-live="polite">
					{readouts.map(({ label, value }) => (
						<View key={label} style={styles.cell}>
							<AppText variant="tool" color="textMuted" centered>
								{label}
							</AppText>
							<AppText variant="label" centered tabular numberOfLines={1} adjustsFontSizeToFit>
								{value}
							</AppText>
						</View>
					))}
				</View>
				<View style={styles.rotation}>
					<ToolButton
						icon="rotate-left"
						fill="surfaceMuted"
						label={resumeText.rotateLeft}
						style={styles.cell}
						{...getNudgeProps('rotation', -1)}
					/>
					<ToolButton
						icon="rotate-right"
						fill="surfaceMuted"
						label={resumeText.rotateRight}
						style={styles.cell}
						{...getNudgeProps('rotation', 1)}
					/>
				</View>
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	controls: { flexDirection: 'row', alignItems: 'center', gap: 8 },
	pad: { borderRadius: RADIUS.round, alignItems: 'center' },
	row: { flexDirection: 'row' },
	padCenter: {
		width: MIN_TOUCH_SIZE,
		borderRadius: RADIUS.round,
		alignItems: 'center',
		justifyContent: 'center'
	},
	details: { flex: 1, gap: 16 },
	rotation: { height: 60, flexDirection: 'row', gap: 6 },
	cell: { flex: 1, paddingHorizontal: 0 }
})
