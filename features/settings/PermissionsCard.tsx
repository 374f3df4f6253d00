import { StyleSheet, View } from 'react-native'

import { AppText } from '../../core/components/AppText'
import { Button } from '../../core/components/Button'
import { StatusLine } from '../../core/components/StatusLine'
import { commonText } from '../../core/i18n/commonText'
import { settingsText } from '../../core/i18n/settingsText'
import type { PermissionKind, PermissionStatus } from '../../core/services/permissions'
import { useServices } from '../../core/services/ServicesContext'
import { useStores } from '../../core/store/StoresContext'
import { useSnapshot } from '../../core/store/useSnapshot'
import { MIN_TOUCH_SIZE } from '../../core/theme/layout'
import { useAppTheme } from '../../core/theme/ThemeContext'
import { CARD_ICON_GAP, CARD_ICON_SIZE, SettingsCard } from './SettingsCard'

const text = settingsText.permissions

const KINDS: PermissionKind[] = ['camera', 'microphone', 'photoLibrary']

type PermissionProps = { kind: PermissionKind; status: PermissionStatus | null }

function PermissionHint({ kind, status }: PermissionProps) {
	if (status === null || status === 'granted') return null
	const isDenied = status !== 'undetermined'
	return (
		<AppText variant="caption" color={isDenied ? 'warning' : 'textMuted'}>
			{isDenied ? text.denied[kind] : text.undetermined}
		</AppText>
	)
}

function PermissionAction({ kind, status }: PermissionProps) {
	const services = useServices()
	const stores = useStores()
	if (status === null) return null
	if (status === 'granted') {
		return <StatusLine icon="check-circle" color="success" text={text.granted} />
	}

	const action =
		status === 'blocked'
			? { label: commonText.openSettings, onPress: () => services.permissions.openSystemSettings() }
			: { label: text.allow, onPress: () => stores.permissions.requestAccess(kind) }
	return (
		<Button
			variant="link"
			aria-label={text.actionLabel(action.label, text.names[kind])}
			{...action}
		/>
	)
}

export function PermissionsCard() {
	const { colors } = useAppTheme()
	const { permissions } = useServices()
	const statuses = useSnapshot(useStores().permissions)
	// The row of a blocked permission has this link already.
	const settingsLink = KINDS.every(kind => statuses[kind] !== 'blocked') && (
		<Button
			variant="link"
			label={text.review}
			aria-label={text.reviewLabel}
			onPress={() => permissions.openSystemSettings()}
		/>
	)

	return (
		<SettingsCard icon="shield-check-outline" title={text.title} accessory={settingsLink}>
			<View style={styles.rows}>
				{KINDS.map((kind, index) => (
					<View
						key={kind}
						testID={`${kind}-permission`}
						style={[styles.row, index > 0 && styles.divider, { borderColor: colors.border }]}
					>
						<View style={styles.text}>
							<AppText>{text.names[kind]}</AppText>
							<PermissionHint kind={kind} status={statuses[kind]} />
						</View>
						<PermissionAction kind={kind} status={statuses[kind]} />
					</View>
				))}
			</View>
		</SettingsCard>
	)
}

const styles = StyleSheet.create({
	rows: { marginLeft: CARD_ICON_SIZE + CARD_ICON_GAP, marginVertical: -8 },
	row: {
		minHeight: MIN_TOUCH_SIZE,
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		alignContent: 'center',
		columnGap: 8
	},
	divider: { borderTopWidth: 1 },
	text: { flexGrow: 1, flexShrink: 1, paddingVertical: 8 }
})
