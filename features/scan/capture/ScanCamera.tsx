import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '../../../core/components/AppText'
import { useCameraStatus } from '../../../core/components/camera/CameraStatusContext'
import { ShutterButton } from '../../../core/components/camera/ShutterButton'
import { ScreenHeader } from '../../../core/components/ScreenHeader'
import { ToolButton } from '../../../core/components/ToolButton'
import { useIsShortWindow } from '../../../core/hooks/useIsShortWindow'
import { commonText } from '../../../core/i18n/commonText'
import { scanText } from '../../../core/i18n/scanText'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { CENTERED_COLUMN, SCREEN_MARGIN } from '../../../core/theme/layout'
import { CaptureStatus } from './CaptureStatus'
import { ContinueScanButton } from './ContinueScanButton'
import type { ScanCaptureModel } from './ScanCaptureModel'
import { Viewfinder } from './Viewfinder'

type Props = { model: ScanCaptureModel; onShutter: () => void; onImport: () => void }

/** The content of Scan Capture while the camera is usable. */
export function ScanCamera({ model, onShutter, onImport }: Props) {
	const insets = useSafeAreaInsets()
	const isShortWindow = useIsShortWindow()
	const isCameraReady = useCameraStatus().status === 'ready'
	const { phase } = useSnapshot(model)
	const [torchOn, setTorchOn] = useState(false)
	const isBusy = phase === 'capturing' || phase === 'processing'

	return (
		<>
			<ScreenHeader
				title={scanText.capture.title}
				action={<ContinueScanButton disabled={phase !== 'idle'} />}
			/>
			<View aria-live="polite" style={styles.status}>
				<CaptureStatus model={model} />
			</View>
			<Viewfinder model={model} torchOn={torchOn} />
			<View style={[styles.controls, { paddingBottom: insets.bottom + 8 }]}>
				{!isShortWindow && (
					<AppText color="textMuted" centered>
						{scanText.capture.hint}
					</AppText>
				)}
				<View style={styles.actions}>
					<ToolButton
						icon="image-outline"
						label={scanText.capture.import}
						fill="surface"
						disabled={isBusy}
						onPress={onImport}
						style={styles.tool}
					/>
					<ShutterButton
						icon="line-scan"
						label={scanText.capture.shutter}
						size={isShortWindow ? 64 : 76}
						busy={isBusy}
						disabled={!isCameraReady}
						onPress={onShutter}
					/>
					<ToolButton
						role="switch"
						aria-checked={torchOn}
						icon="flashlight"
						label={commonText.torch}
						fill={torchOn ? 'accent' : 'surface'}
						onPress={() => setTorchOn(!torchOn)}
						// On Android a camera prop change rebinds the camera, which aborts a photo.
						disabled={phase === 'capturing'}
						style={styles.tool}
					/>
				</View>
			</View>
		</>
	)
}

const styles = StyleSheet.create({
	status: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
	controls: { ...CENTERED_COLUMN, paddingTop: 12, paddingHorizontal: SCREEN_MARGIN, gap: 16 },
	actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
	tool: { width: 72 }
})
