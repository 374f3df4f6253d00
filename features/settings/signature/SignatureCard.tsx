import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { SignatureSheet } from '../../../core/components/signature/SignatureSheet'
import { signatureText } from '../../../core/i18n/signatureText'
import { useServices } from '../../../core/services/ServicesContext'
import { useStores } from '../../../core/store/StoresContext'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { RADIUS } from '../../../core/theme/layout'
import { LIGHT_THEME } from '../../../core/theme/theme'
import { SettingsCard } from '../SettingsCard'

export function SignatureCard() {
	const { fileStorage } = useServices()
	const signature = useSnapshot(useStores().signature).record
	const [isEditing, setIsEditing] = useState(false)
	const preview = signature && (
		<View style={styles.preview}>
			<Image
				source={fileStorage.getUri(signature.pngUri)}
				contentFit="contain"
				accessibilityLabel={signatureText.title}
				style={styles.ink}
			/>
		</View>
	)

	return (
		<>
			<SettingsCard
				icon="draw-pen"
				title={signatureText.cardTitle}
				hint={signatureText.cardHint}
				accessory={preview}
				onPress={() => setIsEditing(true)}
			/>
			{isEditing && <SignatureSheet onClose={() => setIsEditing(false)} />}
		</>
	)
}

const styles = StyleSheet.create({
	preview: {
		width: '30%',
		height: 44,
		padding: 6,
		borderRadius: RADIUS.button,
		backgroundColor: LIGHT_THEME.colors.surfaceMuted
	},
	ink: { flex: 1 }
})
