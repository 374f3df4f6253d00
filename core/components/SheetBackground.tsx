import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet'
import { StyleSheet, View } from 'react-native'

import { CENTERED_COLUMN, RADIUS } from '../theme/layout'

/** Paints a sheet's `backgroundStyle` color as a centered column with rounded top corners. */
export function SheetBackground({ style }: BottomSheetBackgroundProps) {
	const { backgroundColor } = StyleSheet.flatten(style) ?? {}
	return (
		<View style={styles.container}>
			<View style={[styles.column, { backgroundColor }]} />
		</View>
	)
}

const styles = StyleSheet.create({
	// The column must take touches: on Android, gestures pass through views without a background.
	container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
	column: {
		...CENTERED_COLUMN,
		flex: 1,
		borderTopLeftRadius: RADIUS.sheet,
		borderTopRightRadius: RADIUS.sheet
	}
})
