import { usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import { SignatureSheet } from '../../core/components/signature/SignatureSheet'
import { showToast } from '../../core/components/toast/showToast'
import { scanText } from '../../core/i18n/scanText'
import { useServices } from '../../core/services/ServicesContext'
import { useStores } from '../../core/store/StoresContext'
import { useSnapshot } from '../../core/store/useSnapshot'
import { ExportStage } from './export/ExportStage'
import { ViewCapture } from './export/ViewCapture'
import { FinishActions } from './finish/FinishActions'
import { FinishOptions } from './finish/FinishOptions'
import { isWarpedScan } from './finish/previewComposition'
import { PreviewWall } from './finish/PreviewWall'
import { ScanFinishModel } from './finish/ScanFinishModel'
import { ScanStep } from './ScanStep'

export function ScanFinishScreen() {
	const services = useServices()
	const stores = useStores()
	const [capture] = useState(() => new ViewCapture(services.fileStorage))
	const [model] = useState(
		() => new ScanFinishModel(services, stores, capture.captureView, showToast)
	)
	const { request } = useSnapshot(capture)
	const { isSignaturePadOpen } = useSnapshot(model)
	const isExporting = useSnapshot(model.exporter).activity !== null

	useEffect(() => model.attachScreen(), [model])
	// The export captures a view of this screen, so the screen must outlive it.
	usePreventRemove(isExporting, () => showToast({ kind: 'info', title: scanText.finish.wait }))

	return (
		<ScanStep title={scanText.finish.title} busy={isExporting}>
			{scan =>
				isWarpedScan(scan) && (
					<>
						<PreviewWall scan={scan} model={model} />
						<FinishOptions scan={scan} model={model} />
						<FinishActions exporter={model.exporter} isSaved={scan.outputUri !== null} />
						{request && <ExportStage request={request} />}
						{isSignaturePadOpen && <SignatureSheet onClose={model.closeSignaturePad} />}
					</>
				)
			}
		</ScanStep>
	)
}
