import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'

import { Touchable } from '../../../core/components/Touchable'
import { scanText } from '../../../core/i18n/scanText'
import { useAppNavigation } from '../../../core/navigation/routes'
import { useServices } from '../../../core/services/ServicesContext'
import { useStores } from '../../../core/store/StoresContext'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { MIN_TOUCH_SIZE } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { isUnsavedScan } from '../scanRecord'

/** The thumbnail of the unsaved scan, if there is one. It reopens that scan. */
export function ContinueScanButton({ disabled }: { disabled: boolean }) {
	const { colors } = useAppTheme()
	const { fileStorage } = useServices()
	const navigation = useAppNavigation()
	const { record } = useSnapshot(useStores().scan)
	if (!isUnsavedScan(fileStorage, record)) return null

	return (
		<Touchable
			aria-label={scanText.capture.continue}
			disabled={disabled}
			onPress={() => navigation.navigate(record.warpedUri ? 'ScanFinish' : 'CornerAdjust')}
			style={styles.button}
		>
			<Image
				source={{ uri: fileStorage.getUri(record.thumbnailUri) }}
				recyclingKey={record.thumbnailUri}
				accessibilityLabel=""
				style={[styles.thumbnail, { borderColor: colors.text }]}
			/>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
	thumbnail: { width: 34, height: 34, borderRadius: 8, borderWidth: 1.5 }
})
