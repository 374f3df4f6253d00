import type { SkImage } from '@shopify/react-native-skia'

import type { Size } from '../../core/geometry/size'
import { getImageSize } from '../../core/imaging/imagePixels'
import { loadImageInForeground } from '../../core/imaging/loadImageInForeground'
import type { Services } from '../../core/services/services'
import type { Scan } from '../../core/storage/schemas/scan'
import { warpScan } from './imaging/warpScan'
import { getArtworkCorners } from './scanGeometry'

/** Cuts the artwork of `scan` out of its photo at `photoPath`. The caller disposes the image. */
export async function rectifyPhoto(
	{ fileStorage, imageRenderer }: Pick<Services, 'fileStorage' | 'imageRenderer'>,
	scan: Scan,
	photoPath: string,
	outputSize: Size
): Promise<SkImage> {
	const photo = await loadImageInForeground(fileStorage, photoPath)
	try {
		const corners = getArtworkCorners(scan, getImageSize(photo))
		return warpScan(imageRenderer, photo, corners, outputSize)
	} finally {
		photo.dispose()
	}
}
