import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useIsShortWindow } from '../hooks/useIsShortWindow'
import { AppText } from './AppText'
import { Illustration, type IllustrationName } from './Illustration'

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
			<View style={styles.text}>
				<AppText role="heading" variant="title" centered>
					{title}
				</AppText>
				<AppText color="textMuted" centered>
					{message}
				</AppText>
			</View>
			{children}
		</View>
	)
}

const styles = StyleSheet.create({
	container: { flexGrow: 1, padding: 20, alignItems: 'center', justifyContent: 'center', gap: 20 },
	text: { maxWidth: 320, gap: 4 }
})
