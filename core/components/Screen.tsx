import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAppTheme } from '../theme/ThemeContext'
import { ScreenHeader } from './ScreenHeader'

type Props = {
	/** Adds the standard header, which clears the top inset. Content handles the bottom inset. */
	title?: string
	headerAction?: ReactNode
	children: ReactNode
}

/** The root of every screen: its background, status bar style and optional header. */
export function Screen({ title, headerAction, children }: Props) {
	const { colors, dark } = useAppTheme()
	const isFocused = useIsFocused()
	return (
		<View style={[styles.screen, { backgroundColor: colors.background }]}>
			{isFocused && <StatusBar style={dark ? 'light' : 'dark'} />}
			{title !== undefined && <ScreenHeader title={title} action={headerAction} />}
			{children}
		</View>
	)
}

const styles = StyleSheet.create({
	screen: { flex: 1, overflow: 'hidden' }
})
