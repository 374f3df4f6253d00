import { useEvent } from 'expo'
import { Image } from 'expo-image'
import { useVideoPlayer, VideoView } from 'expo-video'
import { useEffect, useRef, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { EmptyState } from '../../core/components/EmptyState'
import { captureText } from '../../core/i18n/captureText'

const text = captureText.preview

function MediaError() {
	return (
		<ScrollView contentContainerStyle={styles.error}>
			<EmptyState illustration="error" {...text.failed} />
		</ScrollView>
	)
}

export function PhotoViewer({ uri }: { uri: string }) {
	const [hasFailed, setHasFailed] = useState(false)
	if (hasFailed) return <MediaError />
	return (
		<Image
			source={{ uri }}
			contentFit="contain"
			// A cached copy would outlive a deleted capture.
			cachePolicy="none"
			accessible
			accessibilityLabel={text.label(captureText.kinds.photo)}
			onError={() => setHasFailed(true)}
			style={styles.media}
		/>
	)
}

export function VideoViewer({ uri }: { uri: string }) {
	const player = useVideoPlayer(uri)
	const { status } = useEvent(player, 'statusChange', { status: player.status })
	const hasStarted = useRef(false)

	// A seek also ends in `readyToPlay`, and must not resume a paused video.
	useEffect(() => {
		if (status !== 'readyToPlay' || hasStarted.current) return
		hasStarted.current = true
		player.play()
	}, [player, status])

	if (status === 'error') return <MediaError />
	return (
		<VideoView
			player={player}
			contentFit="contain"
			// A SurfaceView does not follow Android's screen transitions.
			surfaceType="textureView"
			fullscreenOptions={{ enable: false }}
			style={styles.media}
		/>
	)
}

const styles = StyleSheet.create({
	media: { position: 'absolute', width: '100%', height: '100%' },
	error: { flexGrow: 1 }
})
