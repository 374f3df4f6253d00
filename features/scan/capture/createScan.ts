import type { SkImage } from '@shopify/react-native-skia'

import { waitUntilForeground } from '../../../core/async/foreground'
import { clampToUnitSquare, interpolatePoints } from '../../../core/geometry/point'
import { createRectQuad, mapQuad, type Quad } from '../../../core/geometry/quad'
import { shrinkImage } from '../../../core/imaging/imagePixels'
import { importImage } from '../../../core/imaging/import/importImage'
import { loadImageInForeground } from '../../../core/imaging/loadImageInForeground'
import { detectSheet } from '../../../core/imaging/sheetDetection'
import type { CameraPhoto } from '../../../core/services/camera'
import type { Services } from '../../../core/services/services'
import { createId } from '../../../core/storage/createId'
import type { Scan } from '../../../core/storage/schemas/scan'
import { SCAN_DIRECTORY } from '../../../core/store/scanStore'
import { ScanFileBatch } from '../ScanFileBatch'

/** Sharp in the magnifier, with a quarter of the pixels of a 12-megapixel photo. */
const PHOTO_PREVIEW_LONG_EDGE = 2048
/** Inset by 10% on each side. */
const DEFAULT_CORNERS = createRectQuad({ x: 0.1, y: 0.1, width: 0.8, height: 0.8 })
/** As a fraction of the sheet. Its edge is blurred, so an exact cut keeps a fringe of the desk. */
const EDGE_TRIM = 0.003

function trimCorners(corners: Quad): Quad {
	return mapQuad(corners, (corner, index) =>
		clampToUnitSquare(interpolatePoints(corner, corners[(index + 2) % 4], EDGE_TRIM))
	)
}

async function loadPreviewImage(services: Services, path: string): Promise<SkImage> {
	const photo = await loadImageInForeground(services.fileStorage, path)
	try {
		return shrinkImage(services.imageRenderer, photo, PHOTO_PREVIEW_LONG_EDGE)
	} finally {
		photo.dispose()
	}
}

/**
 * Stores the temporary file of `photo` with its preview and thumbnail, and detects its corners.
 * The caller saves the returned record. A failure leaves no file.
 */
export async function createScan(services: Services, photo: CameraPhoto): Promise<Scan> {
	const { path, ...rawSize } = await importImage(services, photo.uri, { directory: SCAN_DIRECTORY })
	// JPEG would turn the transparent areas of an imported picture black.
	const format = path.endsWith('.png') ? 'png' : 'jpg'
	const files = new ScanFileBatch(services)
	let preview: SkImage | undefined
	try {
		preview = await loadPreviewImage(services, path)
		const detectedCorners = await detectSheet(services.imageRenderer, preview, 'final')
		const corners = detectedCorners ? trimCorners(detectedCorners) : DEFAULT_CORNERS
		await waitUntilForeground()
		return {
			id: createId(),
			rawUri: path,
			rawSize,
			focalLength35mm: photo.focalLength35mm,
			previewUri: files.writeImage(preview, format),
			thumbnailUri: files.writeThumbnail(preview, format),
			corners,
			initialCorners: corners,
			detected: detectedCorners !== null,
			quarterTurnCount: 0,
			ratioPreset: 'auto',
			warpedUri: null,
			evenLight: false,
			frameId: null,
			signaturePlacement: null,
			signatureInk: 'dark',
			outputUri: null
		}
	} catch (error) {
		files.deleteFiles()
		services.fileStorage.deleteFile(path)
		throw error
	} finally {
		preview?.dispose()
	}
}
