import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'

import { AppText } from '../../core/components/AppText'
import { Icon } from '../../core/components/Icon'
import { Touchable } from '../../core/components/Touchable'
import { homeText } from '../../core/i18n/homeText'
import { MIN_TOUCH_SIZE, RADIUS } from '../../core/theme/layout'
import { LIGHT_THEME } from '../../core/theme/theme'
import { ThemeContext } from '../../core/theme/ThemeContext'

/** The main action of Home. Its colors are the same in both themes. */
export function NewDrawingCard({ onPress }: { onPress: () => void }) {
	const { title, hint, action } = homeText.newDrawing
	return (
		<ThemeContext value={LIGHT_THEME}>
			<Touchable aria-label={title} accessibilityHint={hint} onPress={onPress} style={styles.card}>
				<View style={styles.text}>
					<AppText variant="display" color="onAccent">
						{title}
					</AppText>
					<AppText color="onAccent" style={styles.hint}>
						{hint}
					</AppText>
					<View style={styles.action}>
						<Icon name="plus" size={18} color="accentText" />
						<AppText variant="label" color="accentText">
							{action}
						</AppText>
					</View>
				</View>
				<View aria-hidden style={styles.artwork}>
					<View style={styles.circle} />
					<Image
						source={require('../../assets/illustrations/new-drawing.png')}
						contentFit="contain"
						style={styles.illustration}
					/>
				</View>
			</Touchable>
		</ThemeContext>
	)
}

const styles = StyleSheet.create({
	card: {
		borderRadius: RADIUS.card,
		backgroundColor: LIGHT_THEME.colors.accent,
		flexDirection: 'row',
		overflow: 'hidden'
	},
	text: { paddingVertical: 20, paddingLeft: 20, alignItems: 'flex-start' },
	hint: { maxWidth: 150, marginTop: 4 },
	action: {
		minHeight: MIN_TOUCH_SIZE,
		marginTop: 16,
		paddingLeft: 12,
		paddingRight: 16,
		borderRadius: RADIUS.button,
		backgroundColor: LIGHT_THEME.colors.surface,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 4
	},
	artwork: { flex: 1, justifyContent: 'center' },
	circle: {
		position: 'absolute',
		left: 8,
		width: '130%',
		minWidth: 220,
		aspectRatio: 1,
		borderRadius: RADIUS.round,
		backgroundColor: LIGHT_THEME.colors.onAccent,
		opacity: 0.12
	},
	illustration: { position: 'absolute', top: 12, bottom: 12, left: 0, right: 0 }
})
