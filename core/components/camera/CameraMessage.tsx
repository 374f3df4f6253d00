import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsShortWindow } from '../../hooks/useIsShortWindow'
import { cameraText } from '../../i18n/cameraText'
import { commonText } from '../../i18n/commonText'
import { CENTERED_COLUMN, SCREEN_MARGIN } from '../../theme/layout'
import { Button } from '../Button'
import { IconButton } from '../IconButton'
import { Illustration, type IllustrationName } from '../Illustration'
import { TitledMessage } from '../TitledMessage'

type Props = {
	illustration: IllustrationName
	title: string
	message: string
	details?: ReactNode
	actions: ReactNode
	onClose: () => void
}

/** The full-screen explanation that replaces a camera screen. */
export function CameraMessage({ illustration, title, message, details, actions, onClose }: Props) {
	const insets = useSafeAreaInsets()
	const isShortWindow = useIsShortWindow()
	return (
		<View style={[styles.container, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
			<IconButton icon="close" label={commonText.close} onPress={onClose} style={styles.close} />
			<ScrollView contentContainerStyle={styles.content}>
				<View style={styles.explanation}>
					<Illustration name={illustration} height={isShortWindow ? 96 : 208} />
					<TitledMessage
						title={title}
						message={message}
						titleVariant={isShortWindow ? 'title' : 'display'}
					/>
					{!isShortWindow && details}
				</View>
				<View style={styles.actions}>
					{actions}
					<Button variant="link" label={cameraText.notNow} onPress={onClose} />
				</View>
			</ScrollView>
		</View>
	)
}

const styles = StyleSheet.create({
	container: { flex: 1 },
	close: { margin: 6 },
	content: {
		...CENTERED_COLUMN,
		flexGrow: 1,
		paddingHorizontal: SCREEN_MARGIN,
		paddingBottom: 8,
		gap: 20
	},
	explanation: { flexGrow: 1, justifyContent: 'center', gap: 20 },
	actions: { gap: 8 }
})
