import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'

import { AppText } from '../../core/components/AppText'
import { Icon } from '../../core/components/Icon'
import { Screen } from '../../core/components/Screen'
import { aboutText } from '../../core/i18n/aboutText'
import { builtinText } from '../../core/i18n/builtinText'
import { useAppNavigation } from '../../core/navigation/routes'
import { CardList } from './CardList'
import { CARD_ICON_GAP, CARD_ICON_SIZE, SettingsCard } from './SettingsCard'
import { VERSION_TEXT } from './versionText'

const { privacy, credits, legal } = aboutText

export function AboutScreen() {
	const navigation = useAppNavigation()
	return (
		<Screen title={aboutText.title}>
			<CardList>
				<View style={styles.brand}>
					<Image
						source={require('../../assets/brand/icon.png')}
						accessibilityLabel=""
						style={styles.logo}
					/>
					<AppText variant="display">{aboutText.appName}</AppText>
					<AppText color="textMuted">{VERSION_TEXT}</AppText>
				</View>
				<SettingsCard icon="cellphone-lock" title={privacy.title} hint={privacy.hint}>
					{privacy.facts.map(fact => (
						<View key={fact} style={styles.fact}>
							<View style={styles.factIcon}>
								<Icon name="check" size={20} color="success" />
							</View>
							<AppText variant="caption" style={styles.factText}>
								{fact}
							</AppText>
						</View>
					))}
				</SettingsCard>
				<SettingsCard
					icon="shield-account-outline"
					title={legal.privacy}
					onPress={() => navigation.navigate('Legal', { documentId: 'privacy' })}
				/>
				<SettingsCard
					icon="file-document-outline"
					title={legal.terms}
					onPress={() => navigation.navigate('Legal', { documentId: 'terms' })}
				/>
				<SettingsCard icon="heart-outline" title={credits.title} hint={credits.hint}>
					{[...builtinText.credits, ...credits.fonts].map(({ title, detail }) => (
						<View key={title} style={styles.credit}>
							<AppText>{title}</AppText>
							<AppText variant="caption" color="textMuted">
								{detail}
							</AppText>
						</View>
					))}
				</SettingsCard>
			</CardList>
		</Screen>
	)
}

const styles = StyleSheet.create({
	brand: { paddingVertical: 12, alignItems: 'center' },
	logo: { width: 72, height: 72, borderRadius: 18, marginBottom: 12 },
	fact: { flexDirection: 'row', gap: CARD_ICON_GAP },
	factIcon: { width: CARD_ICON_SIZE, alignItems: 'center' },
	factText: { flex: 1 },
	credit: { marginLeft: CARD_ICON_SIZE + CARD_ICON_GAP }
})
