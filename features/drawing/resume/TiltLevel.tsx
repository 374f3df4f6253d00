import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Line } from 'react-native-svg'

import { AppText } from '../../../core/components/AppText'
import { resumeText } from '../../../core/i18n/resumeText'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { computeTiltGuidance } from './tiltGuidance'

/** The bubble reaches `MAX_BUBBLE_OFFSET`, in view box units, at this error. */
const FULL_SCALE_DEG = 6
const MAX_BUBBLE_OFFSET = 32

/** A spirit level, whose bubble moves to the edge that is higher than it was, and an instruction. */
export function TiltLevel({ size }: { size: number }) {
	const { colors } = useAppTheme()
	const session = useDrawingSession()
	const { tilt } = useSnapshot(session.tilt)
	const savedTilt = session.resume.getSavedTilt()
	if (!tilt || !savedTilt) {
		return (
			<AppText variant="caption" color="textMuted" style={styles.text}>
				{resumeText.tilt.unavailable}
			</AppText>
		)
	}

	const { error, errorDeg, instruction } = computeTiltGuidance(tilt, savedTilt)
	const isMatched = instruction === 'matched'
	const offsetPerDeg = MAX_BUBBLE_OFFSET / Math.max(errorDeg, FULL_SCALE_DEG)
	const bubble = { x: -error.rollDeg * offsetPerDeg, y: -error.pitchDeg * offsetPerDeg }

	return (
		<>
			<Svg width={size} height={size} viewBox="-50 -50 100 100">
				<Circle r={50} fill={colors.background} />
				<Circle
					r={44}
					fill="none"
					stroke={colors.track}
					strokeWidth={5}
					strokeDasharray="1.5 10.02"
				/>
				<Circle r={14} fill="none" stroke={colors.success} strokeWidth={2.5} />
				<Line
					x2={bubble.x}
					y2={bubble.y}
					stroke={colors.text}
					strokeWidth={2.5}
					strokeLinecap="round"
				/>
				<Circle
					cx={bubble.x}
					cy={bubble.y}
					r={9}
					fill={isMatched ? colors.success : colors.warning}
				/>
			</Svg>
			<View style={styles.text}>
				{isMatched ? (
					<AppText variant="label" color="success">
						{resumeText.tilt.matchedTitle}
					</AppText>
				) : (
					<AppText variant="title" color="warning" tabular>
						{Math.round(errorDeg)}°{' '}
						<AppText variant="caption" color="textMuted">
							{resumeText.tilt.remaining}
						</AppText>
					</AppText>
				)}
				<AppText variant="captionStrong" style={styles.instruction}>
					{resumeText.tilt[instruction]}
				</AppText>
			</View>
		</>
	)
}

const styles = StyleSheet.create({
	text: { flex: 1 },
	instruction: { lineHeight: 18 }
})
