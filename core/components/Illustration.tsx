import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'

import { RADIUS } from '../theme/layout'
import { useAppTheme } from '../theme/ThemeContext'

const SOURCES = {
	camera: require('../../assets/illustrations/camera.png'),
	cameraAccess: require('../../assets/illustrations/camera-access.png'),
	emptyQueue: require('../../assets/illustrations/empty-queue.png'),
	error: require('../../assets/illustrations/error.png'),
	files: require('../../assets/illustrations/files.png'),
	gallery: require('../../assets/illustrations/gallery.png'),
	noDrafts: require('../../assets/illustrations/no-drafts.png'),
	phoneSupport: require('../../assets/illustrations/phone-support.png')
}

const ASPECT_RATIO = 240 / 200

export type IllustrationName = keyof typeof SOURCES

type Props = { name: IllustrationName; height?: number }

/** A decorative picture on a circle in the theme's accent tint. */
export function Illustration({ name, height = 200 }: Props) {
	const { colors } = useAppTheme()
	return (
		<View aria-hidden style={[styles.container, { width: height * ASPECT_RATIO, height }]}>
			<View
				style={[styles.circle, { width: height, height, backgroundColor: colors.accentMuted }]}
			/>
			<Image source={SOURCES[name]} contentFit="contain" style={StyleSheet.absoluteFill} />
		</View>
	)
}

const styles = StyleSheet.create({
	container: { alignSelf: 'center', alignItems: 'center' },
	circle: { borderRadius: RADIUS.round }
})
