import { StyleSheet, View } from 'react-native'

import { AppText } from '../../core/components/AppText'
import { IconBadge } from '../../core/components/IconBadge'
import { useIsShortWindow } from '../../core/hooks/useIsShortWindow'
import { paywallText } from '../../core/i18n/paywallText'

const BENEFITS = [
	{ icon: 'layers-outline', text: paywallText.benefits.trace },
	{ icon: 'circle-half-full', text: paywallText.benefits.study },
	{ icon: 'bookmark-outline', text: paywallText.benefits.resume },
	{ icon: 'image-frame', text: paywallText.benefits.scan }
] as const

/** The title and the benefit list. It is denser on small phones, to keep Subscribe in view. */
export function Benefits() {
	const isShortWindow = useIsShortWindow()
	return (
		<View style={{ gap: isShortWindow ? 6 : 16 }}>
			<View style={styles.heading}>
				<AppText
					role="heading"
					variant="display"
					centered
					style={isShortWindow && styles.shortTitle}
				>
					{paywallText.title}
				</AppText>
				{!isShortWindow && (
					<AppText color="textMuted" centered>
						{paywallText.subtitle}
					</AppText>
				)}
			</View>
			<View style={[styles.list, { gap: isShortWindow ? 2 : 8 }]}>
				{BENEFITS.map(({ icon, text }) => (
					<View key={icon} style={styles.row}>
						<IconBadge icon={icon} size={isShortWindow ? 24 : 32} />
						<AppText variant={isShortWindow ? 'captionStrong' : 'label'} style={styles.text}>
							{text}
						</AppText>
					</View>
				))}
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	heading: { gap: 4 },
	shortTitle: { fontSize: 24 },
	list: { alignSelf: 'center', maxWidth: '100%' },
	row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
	text: { flexShrink: 1 }
})
