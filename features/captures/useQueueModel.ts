import { useEffect, useState } from 'react'

import { showToast } from '../../core/components/toast/showToast'
import { useServices } from '../../core/services/ServicesContext'
import { useStores } from '../../core/store/StoresContext'
import { CaptureQueueModel } from './CaptureQueueModel'

export function useQueueModel(): CaptureQueueModel {
	const services = useServices()
	const stores = useStores()
	const [model] = useState(() => new CaptureQueueModel(services, stores, showToast))
	useEffect(() => model.watchCaptures(), [model])
	return model
}
