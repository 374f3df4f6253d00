import { StyleSheet, View } from 'react-native'

import { RADIUS, SCREEN_MARGIN } from '../../theme/layout'
import { DARK_THEME } from '../../theme/theme'
import { ThemeContext } from '../../theme/ThemeContext'
import { AppText } from '../AppText'
import { Button } from '../Button'
import { Icon } from '../Icon'
import type { Notice } from './notice'

const KIND_ICONS = {
	success: { name: 'check-circle', color: 'success' },
	error: { name: 'alert-circle', color: 'danger' },
	info: { name: 'information', color: 'accentText' }
} as const

type Props = { notice: Notice; onDismiss: () => void }

/** Always dark, because a toast can appear over the camera. */
export function ToastCard({ notice: { kind, title, detail, action }, onDismiss }: Props) {
	function handleAction() {
		onDismiss()
		action?.onPress()
	}

	return (
		<ThemeContext value={DARK_THEME}>
			<View style={styles.container}>
				<View role="alert" style={styles.card}>
					<Icon {...KIND_ICONS[kind]} size={22} />
					<View style={styles.text}>
						<AppText variant="label" style={styles.title}>
							{title}
						</AppText>
						{detail !== undefined && (
							<AppText variant="caption" color="textMuted">
								{detail}
							</AppText>
						)}
					</View>
					{action && <Button variant="link" label={action.label} onPress={handleAction} />}
				</View>
			</View>
		</ThemeContext>
	)
}

const styles = StyleSheet.create({
	container: { paddingHorizontal: SCREEN_MARGIN, alignItems: 'center' },
	card: {
		width: '100%',
		maxWidth: 420,
		minHeight: 52,
		paddingHorizontal: 16,
		paddingVertical: 8,
		borderRadius: RADIUS.card,
		borderWidth: 1,
		borderColor: DARK_THEME.colors.border,
		backgroundColor: DARK_THEME.colors.surface,
		boxShadow: '0 6px 20px rgba(0, 0, 0, 0.28)',
		flexDirection: 'row',
		alignItems: 'center',
		gap: 12
	},
	text: { flex: 1 },
	title: { lineHeight: 20 }
})
