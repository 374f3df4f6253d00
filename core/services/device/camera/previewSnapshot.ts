import { captureRef } from 'react-native-view-shot'

import { limitLongEdge } from '../../../geometry/size'
import { withDisposalScope } from '../../../imaging/disposalScope'
import { loadImage } from '../../../imaging/imageCodec'
import { readRgbaPixels, resizeImage } from '../../../imaging/imagePixels'
import type { CameraFrame } from '../../camera'
import { ServiceError } from '../../serviceError'
import type { CameraSession } from './CameraSession'
import type { ImageServices } from './stillCapture'

const JPEG_QUALITY = 0.92
const SAMPLE_SIZE = { width: 16, height: 16 }
/** Of 255. A failed copy is pure black; sensor noise lifts even a dark room above this level. */
const MAX_BLACK_LEVEL = 2

async function isBlackImage(services: ImageServices, uri: string): Promise<boolean> {
	const image = await loadImage(services.fileStorage, uri)
	const { data } = withDisposalScope(track =>
		readRgbaPixels(track(resizeImage(services.imageRenderer, track(image), SAMPLE_SIZE)))
	)
	const colorValues = data.filter((_, index) => index % 4 !== 3)
	return colorValues.every(value => value <= MAX_BLACK_LEVEL)
}

/** Copies Android's preview surface. view-shot ignores a failed copy, so the result is checked. */
export async function capturePreviewSnapshot(
	session: CameraSession,
	services: ImageServices,
	maxLongEdge: number
): Promise<CameraFrame> {
	const size = limitLongEdge(session.getPixelSize(), maxLongEdge)
	const uri = await captureRef(session.requireViews().container, {
		...size,
		format: 'jpg',
		quality: JPEG_QUALITY,
		handleGLSurfaceViewOnAndroid: true
	})
	try {
		if (await isBlackImage(services, uri))
			throw new ServiceError('unknown', 'The snapshot is black')
		return { uri, ...size, matchesPreview: true }
	} catch (error) {
		services.fileStorage.deleteTemporaryFile(uri)
		throw error
	}
}
