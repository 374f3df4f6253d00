import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CENTERED_COLUMN, SCREEN_MARGIN } from '../../core/theme/layout'

/** The scrolling column of cards on Settings and About. */
export function CardList({ children }: { children: ReactNode }) {
	const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN
	return (
		<ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>{children}</ScrollView>
	)
}

const styles = StyleSheet.create({
	content: { ...CENTERED_COLUMN, paddingTop: 6, paddingHorizontal: SCREEN_MARGIN, gap: 12 }
})
