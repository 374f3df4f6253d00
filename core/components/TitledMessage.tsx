import { StyleSheet, View } from 'react-native'

import { AppText } from './AppText'

type Props = { title: string; message: string; titleVariant?: 'title' | 'display' }

/** A centered heading above one muted sentence. */
export function TitledMessage({ title, message, titleVariant = 'title' }: Props) {
	return (
		<View style={styles.container}>
			<AppText role="heading" variant={titleVariant} centered>
				{title}
			</AppText>
			<AppText color="textMuted" centered>
				{message}
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	container: { maxWidth: 340, width: '100%', alignSelf: 'center', gap: 4 }
})
