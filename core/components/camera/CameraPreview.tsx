import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useCallback, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'

import type { CameraPreviewProps } from '../../services/camera'
import { useServices } from '../../services/ServicesContext'
import { Spinner } from '../Spinner'
import { useCameraStatus } from './CameraStatusContext'

/** The live camera. It fills its parent and must be inside a `CameraGate`. */
export function CameraPreview(props: Omit<CameraPreviewProps, 'onReady' | 'onError'>) {
	const { camera } = useServices()
	const { status, setStatus } = useCameraStatus()
	const navigation = useNavigation()
	// On Android, unmounting any camera view unbinds all of them, so only one may be mounted.
	const isFocused = useIsFocused()
	const handleReady = useCallback(() => setStatus('ready'), [setStatus])
	const handleError = useCallback(() => setStatus('failed'), [setStatus])

	useEffect(
		() => navigation.addListener('blur', () => setStatus('starting')),
		[navigation, setStatus]
	)

	return (
		<View style={StyleSheet.absoluteFill}>
			{isFocused && <camera.Preview {...props} onReady={handleReady} onError={handleError} />}
			{isFocused && status === 'starting' && (
				<View style={styles.progress}>
					<Spinner size="large" />
				</View>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	progress: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' }
})
