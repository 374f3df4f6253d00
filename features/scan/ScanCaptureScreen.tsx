import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '../../core/components/Button'
import { CameraGate } from '../../core/components/camera/CameraGate'
import { ConfirmSheet } from '../../core/components/ConfirmSheet'
import { playHaptic } from '../../core/components/haptics'
import { Screen } from '../../core/components/Screen'
import { showToast } from '../../core/components/toast/showToast'
import { scanText } from '../../core/i18n/scanText'
import { useAppNavigation } from '../../core/navigation/routes'
import { useGoBack } from '../../core/navigation/useGoBack'
import { useServices } from '../../core/services/ServicesContext'
import { useStores } from '../../core/store/StoresContext'
import { useSnapshot } from '../../core/store/useSnapshot'
import { SCREEN_MARGIN } from '../../core/theme/layout'
import { ScanCamera } from './capture/ScanCamera'
import { ScanCaptureModel } from './capture/ScanCaptureModel'
import { useSavedScanCleanup } from './useSavedScanCleanup'

export function ScanCaptureScreen() {
	const services = useServices()
	const stores = useStores()
	const navigation = useAppNavigation()
	const goBack = useGoBack()
	const insets = useSafeAreaInsets()
	const [model] = useState(() => new ScanCaptureModel(services, stores.scan, showToast))
	const { phase } = useSnapshot(model)

	useEffect(() => model.attachScreen(), [model])
	useSavedScanCleanup()

	async function openScanWhenStored(storing: Promise<boolean>) {
		if ((await storing) && navigation.isFocused()) navigation.navigate('CornerAdjust')
	}

	function takePhoto() {
		playHaptic('capture')
		void openScanWhenStored(model.takePhoto())
	}

	const importPhoto = () => openScanWhenStored(model.importPhoto())
	const importLink = (
		<Button
			variant="link"
			icon="image-outline"
			label={scanText.capture.importInstead}
			busy={phase === 'processing'}
			onPress={importPhoto}
			style={[styles.importLink, { marginTop: insets.top }]}
		/>
	)

	return (
		<Screen>
			<CameraGate onClose={goBack} alternative={importLink}>
				<ScanCamera model={model} onShutter={takePhoto} onImport={importPhoto} />
			</CameraGate>
			{phase === 'confirming' && (
				<ConfirmSheet
					{...scanText.confirmReplace}
					onConfirm={() => openScanWhenStored(model.confirmReplacement())}
					onCancel={model.cancelReplacement}
				/>
			)}
		</Screen>
	)
}

const styles = StyleSheet.create({
	importLink: { position: 'absolute', top: 6, right: SCREEN_MARGIN }
})
