import { StyleSheet, View } from 'react-native'

import { Touchable } from '../../../core/components/Touchable'
import { scanText } from '../../../core/i18n/scanText'
import { SIGNATURE_INKS, type SignatureInk } from '../../../core/storage/schemas/scan'
import { MIN_TOUCH_SIZE, RADIUS } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { INK_COLORS } from '../composition/signatureLayout'

type Props = { value: SignatureInk; onChange: (ink: SignatureInk) => void }

export function InkSelector({ value, onChange }: Props) {
	const { colors } = useAppTheme()
	return (
		<View role="radiogroup" aria-label={scanText.signature.ink} style={styles.group}>
			{SIGNATURE_INKS.map(ink => (
				<Touchable
					key={ink}
					role="radio"
					aria-checked={ink === value}
					aria-label={scanText.signature.inks[ink]}
					onPress={() => onChange(ink)}
					style={styles.target}
				>
					<View
						style={[
							styles.ring,
							{ borderColor: ink === value ? colors.accentText : colors.background }
						]}
					>
						<View
							style={[
								styles.swatch,
								{ backgroundColor: INK_COLORS[ink], borderColor: colors.textMuted }
							]}
						/>
					</View>
				</Touchable>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	group: { flexDirection: 'row' },
	target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 5 },
	ring: { flex: 1, padding: 3, borderRadius: RADIUS.round, borderWidth: 2 },
	swatch: { flex: 1, borderRadius: RADIUS.round, borderWidth: 1 }
})
