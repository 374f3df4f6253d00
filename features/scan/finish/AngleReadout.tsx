import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { AppText } from '../../../core/components/AppText'
import { scanText } from '../../../core/i18n/scanText'
import type { SignaturePlacement } from '../../../core/storage/schemas/scan'
import { RADIUS } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'

/** Shows the angle of `placement`. It alone renders during a gesture, once per whole degree. */
export function AngleReadout({ placement }: { placement: SharedValue<SignaturePlacement> }) {
	const { colors } = useAppTheme()
	const [angleDeg, setAngleDeg] = useState(0)
	useAnimatedReaction(
		() => Math.round(placement.get().angleDeg),
		(current, previous) => {
			if (current !== previous) scheduleOnRN(setAngleDeg, current)
		}
	)

	return (
		<View style={[styles.badge, { backgroundColor: colors.accent }]}>
			<AppText variant="tool" color="onAccent" tabular>
				{scanText.signature.angle(angleDeg)}
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	badge: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: RADIUS.round }
})
