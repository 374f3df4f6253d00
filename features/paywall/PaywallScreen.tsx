import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '../../core/components/IconButton'
import { Screen } from '../../core/components/Screen'
import { useIsShortWindow } from '../../core/hooks/useIsShortWindow'
import { commonText } from '../../core/i18n/commonText'
import { useGoBack } from '../../core/navigation/useGoBack'
import { useEntitlement } from '../../core/store/useEntitlement'
import { CENTERED_COLUMN, SCREEN_MARGIN } from '../../core/theme/layout'
import { useAppTheme } from '../../core/theme/ThemeContext'
import { Benefits } from './Benefits'
import { FooterLinks } from './FooterLinks'
import { HeaderIllustration } from './HeaderIllustration'
import { OfferSection } from './OfferSection'
import { RequestBanner } from './RequestBanner'

export function PaywallScreen() {
	const { colors } = useAppTheme()
	const insets = useSafeAreaInsets()
	const isShortWindow = useIsShortWindow()
	const isFocused = useIsFocused()
	const goBack = useGoBack()
	const { isEntitled } = useEntitlement()

	// If the entitlement arrives under a Legal page, the Paywall closes when that page does.
	useEffect(() => {
		if (isEntitled && isFocused) goBack()
	}, [isEntitled, isFocused, goBack])

	return (
		<Screen>
			<View style={{ height: insets.top, backgroundColor: colors.accentMuted }} />
			<IconButton
				icon="close"
				label={commonText.close}
				fill="accentMuted"
				onPress={goBack}
				style={[styles.close, { top: insets.top + 6 }]}
			/>
			<HeaderIllustration />
			<ScrollView
				bounces={false}
				style={styles.scrollView}
				contentContainerStyle={{ paddingBottom: insets.bottom }}
			>
				<View style={[styles.column, isShortWindow && styles.shortColumn]}>
					<Benefits />
					<RequestBanner />
					<OfferSection />
				</View>
				<FooterLinks />
			</ScrollView>
		</Screen>
	)
}

const styles = StyleSheet.create({
	close: { position: 'absolute', left: 6, zIndex: 1 },
	scrollView: { flexGrow: 0 },
	column: { ...CENTERED_COLUMN, paddingTop: 20, paddingHorizontal: SCREEN_MARGIN, gap: 20 },
	shortColumn: { paddingTop: 10, gap: 12 }
})
