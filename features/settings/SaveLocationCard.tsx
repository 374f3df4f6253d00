import { StyleSheet, View } from 'react-native'

import { AppText } from '../../core/components/AppText'
import { Button } from '../../core/components/Button'
import { Icon } from '../../core/components/Icon'
import { PillSelector } from '../../core/components/PillSelector'
import { settingsText } from '../../core/i18n/settingsText'
import { useSnapshot } from '../../core/store/useSnapshot'
import { CARD_ICON_GAP, CARD_ICON_SIZE, SettingsCard } from './SettingsCard'
import type { SettingsModel } from './SettingsModel'

const text = settingsText.destination

const OPTIONS = [
	{ value: 'photos', label: text.photos },
	{ value: 'folder', label: text.directory }
] as const

export function SaveLocationCard({ model }: { model: SettingsModel }) {
	const { captureDestination, isAccessExpired } = useSnapshot(model)
	const noteColor = isAccessExpired ? 'warning' : 'textMuted'
	return (
		<SettingsCard icon="folder-outline" title={text.title} hint={text.hint}>
			<PillSelector
				label={text.title}
				options={OPTIONS}
				value={captureDestination.type}
				onChange={type => model.selectDestinationType(type)}
			/>
			{captureDestination.type === 'folder' && (
				<View>
					<View style={styles.directory}>
						<View style={styles.icon}>
							<Icon
								name={isAccessExpired ? 'folder-alert-outline' : 'usb-flash-drive-outline'}
								size={22}
								color={noteColor}
							/>
						</View>
						<AppText numberOfLines={1} style={styles.name}>
							{captureDestination.folderName}
						</AppText>
						<Button
							variant="link"
							label={isAccessExpired ? text.chooseAgain : text.change}
							onPress={() => model.pickDirectory()}
						/>
					</View>
					<AppText variant="caption" color={noteColor}>
						{isAccessExpired ? text.accessExpired : text.directoryNote}
					</AppText>
				</View>
			)}
		</SettingsCard>
	)
}

const styles = StyleSheet.create({
	directory: { flexDirection: 'row', alignItems: 'center', gap: CARD_ICON_GAP },
	icon: { width: CARD_ICON_SIZE, alignItems: 'center' },
	name: { flex: 1 }
})
