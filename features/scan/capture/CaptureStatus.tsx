import { StatusPill } from '../../../core/components/StatusPill'
import { scanText } from '../../../core/i18n/scanText'
import { useSnapshot } from '../../../core/store/useSnapshot'
import type { ScanCaptureModel } from './ScanCaptureModel'

export function CaptureStatus({ model }: { model: ScanCaptureModel }) {
	const { phase } = useSnapshot(model)
	const { outline } = useSnapshot(model.tracker)
	const { processing, found, searching } = scanText.capture

	if (phase === 'processing')
		return <StatusPill fill="surface" icon="crop-free" text={processing} />
	if (!outline) return <StatusPill fill="surface" icon="line-scan" text={searching} />
	return <StatusPill fill="surface" icon="check-circle" iconColor="success" text={found} />
}
