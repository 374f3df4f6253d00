import { useState } from 'react'

import { Screen } from '../../core/components/Screen'
import { showToast } from '../../core/components/toast/showToast'
import { settingsText } from '../../core/i18n/settingsText'
import { useAppNavigation } from '../../core/navigation/routes'
import { useServices } from '../../core/services/ServicesContext'
import { useStores } from '../../core/store/StoresContext'
import { AppearanceCard } from './AppearanceCard'
import { CardList } from './CardList'
import { PermissionsCard } from './PermissionsCard'
import { SaveLocationCard } from './SaveLocationCard'
import { SettingsCard } from './SettingsCard'
import { SettingsModel } from './SettingsModel'
import { SignatureCard } from './signature/SignatureCard'
import { SubscriptionCard } from './subscription/SubscriptionCard'
import { VERSION_TEXT } from './versionText'

export function SettingsScreen() {
	const { folderSink } = useServices()
	const { settings } = useStores()
	const navigation = useAppNavigation()
	const [model] = useState(() => new SettingsModel(settings, folderSink, showToast))

	return (
		<Screen title={settingsText.title}>
			<CardList>
				<SubscriptionCard />
				<SaveLocationCard model={model} />
				<SignatureCard />
				<AppearanceCard model={model} />
				<PermissionsCard />
				<SettingsCard
					icon="information-outline"
					title={settingsText.about.title}
					hint={settingsText.about.hint(VERSION_TEXT)}
					onPress={() => navigation.navigate('About')}
				/>
			</CardList>
		</Screen>
	)
}
