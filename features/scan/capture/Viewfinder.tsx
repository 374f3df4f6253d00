import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'

import { CameraPreview } from '../../../core/components/camera/CameraPreview'
import { useCameraStatus } from '../../../core/components/camera/CameraStatusContext'
import { getContainRect } from '../../../core/geometry/size'
import { useLayoutSize } from '../../../core/hooks/useLayoutSize'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { LiveOutline } from './LiveOutline'
import type { ScanCaptureModel } from './ScanCaptureModel'
import { useIsAppActive } from './useIsAppActive'

/** The sensor's own proportions, so that the photo holds what the preview shows. */
const PREVIEW_PROPORTIONS = { width: 3, height: 4 }

type Props = { model: ScanCaptureModel; torchOn: boolean }

/** The camera preview with the live outline, fitted into the free space of its parent. */
export function Viewfinder({ model, torchOn }: Props) {
	const { colors } = useAppTheme()
	const { outline } = useSnapshot(model.tracker)
	const [containerSize, handleLayout] = useLayoutSize()
	const isCameraReady = useCameraStatus().status === 'ready'
	const isAppActive = useIsAppActive()
	const rect = containerSize && getContainRect(PREVIEW_PROPORTIONS, containerSize)
	const size = rect && { width: rect.width, height: rect.height }

	useEffect(() => {
		model.setPreviewRunning(isCameraReady && isAppActive)
		return () => model.setPreviewRunning(false)
	}, [model, isCameraReady, isAppActive])

	return (
		<View onLayout={handleLayout} style={styles.container}>
			{size && (
				<View testID="viewfinder" style={[styles.preview, size, { backgroundColor: colors.scrim }]}>
					<CameraPreview purpose="scan" torchOn={torchOn} focusLocked={false} />
					{outline && <LiveOutline outline={outline} size={size} />}
				</View>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
	preview: { position: 'absolute', overflow: 'hidden' }
})
