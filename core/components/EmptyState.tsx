import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useIsShortWindow } from '../hooks/useIsShortWindow'
import { Illustration, type IllustrationName } from './Illustration'
import { TitledMessage } from './TitledMessage'

type Props = {
	illustration: IllustrationName
	title: string
	message: string
	/** The next action. */
	children?: ReactNode
}

/** An empty or error state: an illustration, a title, one sentence and the next action. */
export function EmptyState({ illustration, title, message, children }: Props) {
	const isShortWindow = useIsShortWindow()
	return (
		<View style={styles.container}>
			<Illustration name={illustration} height={isShortWindow ? 132 : 192} />
			<TitledMessage title={title} message={message} />
			{children}
		</View>
	)
}

const styles = StyleSheet.create({
	container: { flexGrow: 1, padding: 20, alignItems: 'center', justifyContent: 'center', gap: 20 }
})
