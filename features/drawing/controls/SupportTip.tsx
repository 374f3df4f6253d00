import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '../../../core/components/AppText'
import { Button } from '../../../core/components/Button'
import { Illustration } from '../../../core/components/Illustration'
import { Sheet } from '../../../core/components/Sheet'
import { saveOrNotify } from '../../../core/components/toast/saveOrNotify'
import { showToast } from '../../../core/components/toast/showToast'
import { useIsShortWindow } from '../../../core/hooks/useIsShortWindow'
import { drawingText } from '../../../core/i18n/drawingText'
import { useStores } from '../../../core/store/StoresContext'
import { RADIUS } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'

const { supportTip: text } = drawingText

/** Explains, on first use, how to support the phone and how high. */
export function SupportTip() {
	const { colors } = useAppTheme()
	const { settings } = useStores()
	const isShortWindow = useIsShortWindow()
	const [isVisible, setIsVisible] = useState(!settings.getSnapshot().supportTipSeen)

	function dismissTip() {
		setIsVisible(false)
		saveOrNotify(() => settings.updateSettings({ supportTipSeen: true }), showToast)
	}

	if (!isVisible) return null
	return (
		<Sheet title={text.title} hint={text.message} onClose={dismissTip}>
			<Illustration name="phoneSupport" height={isShortWindow ? 128 : 200} />
			<View style={styles.heights}>
				{text.heights.map(({ paper, height }) => (
					<View key={paper} style={[styles.height, { backgroundColor: colors.surfaceMuted }]}>
						<AppText variant="caption" color="textMuted" centered>
							{paper}
						</AppText>
						<AppText variant="label" centered>
							{height}
						</AppText>
					</View>
				))}
			</View>
			<Button label={text.dismiss} onPress={dismissTip} />
		</Sheet>
	)
}

const styles = StyleSheet.create({
	heights: { flexDirection: 'row', gap: 8 },
	height: { flex: 1, padding: 8, borderRadius: RADIUS.button }
})
