import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '../../core/components/AppText'
import { Banner } from '../../core/components/Banner'
import { Screen } from '../../core/components/Screen'
import { legalText } from '../../core/i18n/legalText'
import type { ScreenProps } from '../../core/navigation/routes'
import { CENTERED_COLUMN, SCREEN_MARGIN } from '../../core/theme/layout'

const DOCUMENT_ICONS = {
	terms: 'file-document-outline',
	privacy: 'shield-account-outline'
} as const

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
	const { documentId } = route.params
	const { title, summary, sections } = legalText[documentId]
	const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN
	return (
		<Screen title={title}>
			{/* The page contains no control, so a keyboard scrolls it by focusing the page itself. */}
			<ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom }]}>
				<Banner icon={DOCUMENT_ICONS[documentId]} text={summary} />
				{sections.map(({ heading, body }) => (
					<View key={heading} style={styles.section}>
						<AppText role="heading" variant="title">
							{heading}
						</AppText>
						<AppText color="textMuted">{body}</AppText>
					</View>
				))}
			</ScrollView>
		</Screen>
	)
}

const styles = StyleSheet.create({
	content: { ...CENTERED_COLUMN, paddingTop: 6, paddingHorizontal: SCREEN_MARGIN, gap: 24 },
	section: { gap: 4 }
})
