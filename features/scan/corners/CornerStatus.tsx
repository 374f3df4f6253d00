import { StatusPill } from '../../../core/components/StatusPill'
import { getDistance } from '../../../core/geometry/point'
import { scanText } from '../../../core/i18n/scanText'
import type { Scan } from '../../../core/storage/schemas/scan'
import { findQuadDefect } from './quadDefect'

/** As a fraction of the photo. Rotating the corners and back leaves a smaller rounding error. */
const MIN_ADJUSTMENT = 1e-6

function hasAdjustedCorners({ corners, initialCorners }: Scan): boolean {
	return corners.some((point, index) => getDistance(point, initialCorners[index]) > MIN_ADJUSTMENT)
}

function describeCorners(scan: Scan) {
	const defect = findQuadDefect(scan.corners)
	if (defect) {
		const text = scanText.quadDefects[defect].title
		return { icon: 'alert-circle', iconColor: 'danger', text } as const
	}
	if (hasAdjustedCorners(scan)) {
		return { icon: 'vector-square', text: scanText.corners.adjusted } as const
	}
	return scan.detected
		? ({ icon: 'check-circle', iconColor: 'success', text: scanText.corners.found } as const)
		: ({ icon: 'alert', iconColor: 'warning', text: scanText.corners.notFound } as const)
}

export function CornerStatus({ scan }: { scan: Scan }) {
	return <StatusPill fill="surface" {...describeCorners(scan)} />
}
