import { Image } from 'expo-image'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Svg, { Line, Path } from 'react-native-svg'

import { useIsShortWindow } from '../../hooks/useIsShortWindow'
import { signatureText } from '../../i18n/signatureText'
import { useSnapshot } from '../../store/useSnapshot'
import { RADIUS } from '../../theme/layout'
import { LIGHT_THEME } from '../../theme/theme'
import { ThemeContext } from '../../theme/ThemeContext'
import { AppText } from '../AppText'
import { Spinner } from '../Spinner'
import type { SignaturePadModel } from './SignaturePadModel'

// The pad is dark ink on light paper in both themes.
const { colors } = LIGHT_THEME

export function SignaturePad({ model }: { model: SignaturePadModel }) {
	const { strokePaths, imported, isImporting } = useSnapshot(model)
	const height = useIsShortWindow() ? 160 : 240
	const isDrawable = !imported && !isImporting
	const gesture = useMemo(
		() =>
			Gesture.Pan()
				.runOnJS(true)
				.enabled(isDrawable)
				.minDistance(0)
				.maxPointers(1)
				.onBegin(({ x, y }) => model.startStroke({ x, y }))
				.onUpdate(({ x, y }) => model.extendStroke({ x, y })),
		[model, isDrawable]
	)

	return (
		<ThemeContext value={LIGHT_THEME}>
			<GestureDetector gesture={gesture}>
				<View accessible role="img" aria-label={signatureText.pad} style={[styles.pad, { height }]}>
					{isImporting && <Spinner size="large" />}
					{imported && !isImporting && (
						<Image
							source={imported.previewUri}
							contentFit="contain"
							accessibilityLabel=""
							style={styles.preview}
						/>
					)}
					{isDrawable && strokePaths.length === 0 && (
						<AppText color="textMuted">{signatureText.placeholder}</AppText>
					)}
					{isDrawable && (
						<Svg width="100%" height="100%" style={styles.ink}>
							<Line
								x1="7%"
								x2="93%"
								y1="76%"
								y2="76%"
								stroke={colors.track}
								strokeDasharray="4 4"
							/>
							{strokePaths.map((path, index) => (
								<Path key={index} d={path} fill={colors.text} />
							))}
						</Svg>
					)}
				</View>
			</GestureDetector>
		</ThemeContext>
	)
}

const styles = StyleSheet.create({
	pad: {
		borderRadius: RADIUS.card,
		backgroundColor: colors.surfaceMuted,
		alignItems: 'center',
		justifyContent: 'center',
		overflow: 'hidden'
	},
	ink: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
	preview: { width: '80%', height: '70%' }
})
