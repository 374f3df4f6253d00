import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '../../core/components/AppText'
import { Button } from '../../core/components/Button'
import { Icon, type IconName } from '../../core/components/Icon'
import { Spinner } from '../../core/components/Spinner'
import { TitledMessage } from '../../core/components/TitledMessage'
import { commonText } from '../../core/i18n/commonText'
import { paywallText } from '../../core/i18n/paywallText'
import { useGoBack } from '../../core/navigation/useGoBack'
import { RADIUS } from '../../core/theme/layout'
import { useAppTheme } from '../../core/theme/ThemeContext'
import type { StoreProblem } from './PaywallModel'

/** The usual height of `PurchaseForm`, so that the layout stays still when the plans arrive. */
const PANEL_HEIGHT = 250

const PROBLEM_ICONS: Record<StoreProblem, IconName> = {
	unreachable: 'wifi-off',
	unavailable: 'store-off-outline',
	unconfirmed: 'clock-alert-outline'
}

function Panel({ children }: { children: ReactNode }) {
	const { colors } = useAppTheme()
	return (
		<View aria-live="polite" style={[styles.panel, { backgroundColor: colors.surfaceMuted }]}>
			{children}
		</View>
	)
}

export function LoadingPanel() {
	return (
		<Panel>
			<Spinner size="large" />
			<AppText color="textMuted">{paywallText.loading}</AppText>
		</Panel>
	)
}

export function ProblemPanel({ problem, onRetry }: { problem: StoreProblem; onRetry: () => void }) {
	const goBack = useGoBack()
	const { title, message } = paywallText.problems[problem]
	const action =
		problem === 'unavailable'
			? { label: paywallText.goBack, onPress: goBack }
			: { label: commonText.tryAgain, onPress: onRetry }

	return (
		<Panel>
			<Icon name={PROBLEM_ICONS[problem]} size={40} color="accentText" />
			<TitledMessage title={title} message={message} />
			<Button {...action} style={styles.button} />
		</Panel>
	)
}

const styles = StyleSheet.create({
	panel: {
		minHeight: PANEL_HEIGHT,
		padding: 16,
		borderRadius: RADIUS.card,
		alignItems: 'center',
		justifyContent: 'center',
		gap: 12
	},
	button: { minWidth: 180, marginTop: 4 }
})
