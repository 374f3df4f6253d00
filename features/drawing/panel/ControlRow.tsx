import { StyleSheet, View, type ViewProps } from 'react-native'

import { MIN_TOUCH_SIZE } from '../../../core/theme/layout'

/** One of the two rows that each tool has. */
export function ControlRow({ style, ...viewProps }: ViewProps) {
	return <View {...viewProps} style={[styles.row, style]} />
}

const styles = StyleSheet.create({
	row: { height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 8 }
})
