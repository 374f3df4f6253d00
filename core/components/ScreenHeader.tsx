import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { commonText } from '../i18n/commonText'
import { useGoBack } from '../navigation/useGoBack'
import { HEADER_HEIGHT, MIN_TOUCH_SIZE } from '../theme/layout'
import { AppText } from './AppText'
import { IconButton } from './IconButton'

type Props = { title: string; action?: ReactNode }

export function ScreenHeader({ title, action }: Props) {
	const insets = useSafeAreaInsets()
	const goBack = useGoBack()
	return (
		<View style={[styles.header, { marginTop: insets.top }]}>
			<IconButton icon="arrow-left" label={commonText.back} onPress={goBack} />
			<AppText role="heading" variant="title" centered numberOfLines={1} style={styles.title}>
				{title}
			</AppText>
			<View style={styles.action}>{action}</View>
		</View>
	)
}

const styles = StyleSheet.create({
	header: {
		height: HEADER_HEIGHT,
		paddingHorizontal: 6,
		flexDirection: 'row',
		alignItems: 'center'
	},
	title: { flex: 1 },
	action: { minWidth: MIN_TOUCH_SIZE }
})
