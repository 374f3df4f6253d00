import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '../../../core/components/AppText'

/** A column of the action row. `children` is the button, which carries the accessibility label. */
export function CaptionedAction({ caption, children }: { caption: string; children: ReactNode }) {
	return (
		<View style={styles.column}>
			<View style={styles.button}>{children}</View>
			<AppText
				variant="tool"
				centered
				aria-hidden
				numberOfLines={1}
				maxFontSizeMultiplier={1.15}
				style={styles.caption}
			>
				{caption}
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	column: { flex: 1 },
	button: { flex: 1, paddingTop: 4, alignItems: 'center', justifyContent: 'center' },
	// The middle caption is wider than a third of a small phone.
	caption: { marginHorizontal: -20, maxWidth: 'auto' }
})
