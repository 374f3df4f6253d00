import type { SkImage } from '@shopify/react-native-skia'

import { loadImage } from '../../core/imaging/imageCodec'
import { getImageSize } from '../../core/imaging/imagePixels'
import type { Services } from '../../core/services/services'
import type { Scan } from '../../core/storage/schemas/scan'
import { warpScan } from './imaging/warpScan'
import { getArtworkAspectRatio, getArtworkCorners } from './scanGeometry'

/** Cuts the artwork of `scan` out of its photo at `photoPath`. The caller disposes the image. */
export async function rectifyPhoto(
	{ fileStorage, imageRenderer }: Pick<Services, 'fileStorage' | 'imageRenderer'>,
	scan: Scan,
	photoPath: string
): Promise<SkImage> {
	const photo = await loadImage(fileStorage, fileStorage.getUri(photoPath))
	try {
		const corners = getArtworkCorners(scan, getImageSize(photo))
		return warpScan(imageRenderer, photo, corners, getArtworkAspectRatio(scan))
	} finally {
		photo.dispose()
	}
}
