import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'

import { AppText } from '../../../core/components/AppText'
import { Button } from '../../../core/components/Button'
import { Touchable } from '../../../core/components/Touchable'
import { useIsShortWindow } from '../../../core/hooks/useIsShortWindow'
import { resumeText } from '../../../core/i18n/resumeText'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { RADIUS } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { useDrawingSession } from '../session/DrawingSessionContext'
import { TiltLevel } from './TiltLevel'
import { useResumeOptions } from './useResumeOptions'

export function AlignStep() {
	const { colors } = useAppTheme()
	const isShortWindow = useIsShortWindow()
	const session = useDrawingSession()
	const { isAnchorShown } = useSnapshot(session.view)
	const { anchorUri, isAnchorComparable, canFineTune } = useResumeOptions()

	function confirmAlignment() {
		session.view.updateState({ isAnchorShown: false })
		if (canFineTune || isAnchorComparable) session.resume.setStep('refine')
		else void session.finishResume()
	}

	return (
		<>
			<View>
				<AppText role="heading" variant="title">
					{resumeText.alignTitle}
				</AppText>
				<AppText variant={isShortWindow ? 'caption' : 'body'} color="textMuted">
					{anchorUri ? resumeText.alignMessage : resumeText.alignMessageWithoutAnchor}
				</AppText>
			</View>
			{anchorUri && (
				<View style={styles.aids}>
					<Touchable
						role="switch"
						aria-checked={isAnchorShown}
						aria-label={resumeText.savedView}
						disabled={!isAnchorComparable}
						onPress={() => session.view.updateState({ isAnchorShown: !isAnchorShown })}
						style={[styles.savedView, isShortWindow && styles.narrowSavedView]}
					>
						<Image
							source={{ uri: anchorUri }}
							accessibilityLabel=""
							style={StyleSheet.absoluteFill}
						/>
						<AppText
							variant="tool"
							centered
							style={[
								styles.caption,
								{ backgroundColor: isAnchorShown ? colors.accent : colors.surfaceMuted }
							]}
						>
							{resumeText.savedView}
						</AppText>
					</Touchable>
					<View style={[styles.level, { backgroundColor: colors.surfaceMuted }]}>
						<TiltLevel size={isShortWindow ? 56 : 88} />
					</View>
				</View>
			)}
			<Button
				icon="check"
				label={resumeText.aligned}
				compact={isShortWindow}
				onPress={confirmAlignment}
			/>
		</>
	)
}

const styles = StyleSheet.create({
	aids: { minHeight: 80, flexDirection: 'row', gap: 8 },
	savedView: {
		width: 80,
		borderRadius: RADIUS.button,
		overflow: 'hidden',
		justifyContent: 'flex-end'
	},
	narrowSavedView: { width: 68 },
	caption: { paddingVertical: 4 },
	level: {
		flex: 1,
		padding: 10,
		borderRadius: RADIUS.card,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 12
	}
})
