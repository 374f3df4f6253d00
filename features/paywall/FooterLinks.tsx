import { StyleSheet, View } from 'react-native'

import { AppText } from '../../core/components/AppText'
import { Spinner } from '../../core/components/Spinner'
import { showToast } from '../../core/components/toast/showToast'
import { Touchable, type TouchableProps } from '../../core/components/Touchable'
import { paywallText } from '../../core/i18n/paywallText'
import { useAppNavigation } from '../../core/navigation/routes'
import { useStores } from '../../core/store/StoresContext'
import { useSnapshot } from '../../core/store/useSnapshot'
import { MIN_TOUCH_SIZE } from '../../core/theme/layout'

type LinkProps = Pick<TouchableProps, 'disabled' | 'onPress'> & { label: string; busy?: boolean }

/** Has smaller text than a link `Button`, so that three links fit one row. */
function FooterLink({ label, busy, ...touchableProps }: LinkProps) {
	return (
		<Touchable aria-label={label} busy={busy} {...touchableProps} style={styles.link}>
			{busy && <Spinner />}
			<AppText variant="captionStrong" color="accentText">
				{label}
			</AppText>
		</Touchable>
	)
}

export function FooterLinks() {
	const navigation = useAppNavigation()
	const { purchases } = useStores()
	const { restore } = useSnapshot(purchases)
	return (
		<View style={styles.links}>
			<FooterLink
				label={paywallText.restore}
				busy={restore === 'busy'}
				disabled={!purchases.canStartRequest('restore')}
				onPress={() => purchases.restorePurchases(showToast)}
			/>
			<FooterLink
				label={paywallText.terms}
				onPress={() => navigation.navigate('Legal', { documentId: 'terms' })}
			/>
			<FooterLink
				label={paywallText.privacy}
				onPress={() => navigation.navigate('Legal', { documentId: 'privacy' })}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
	link: {
		minHeight: MIN_TOUCH_SIZE,
		paddingHorizontal: 14,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 8
	}
})
