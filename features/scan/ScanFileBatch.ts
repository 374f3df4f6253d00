import type { SkImage } from '@shopify/react-native-skia'

import { limitLongEdge, type Size } from '../../core/geometry/size'
import { withDisposalScope } from '../../core/imaging/disposalScope'
import { encodeImage } from '../../core/imaging/imageCodec'
import { getImageSize, resizeImage } from '../../core/imaging/imagePixels'
import type { Services } from '../../core/services/services'
import { createId } from '../../core/storage/createId'
import { SCAN_DIRECTORY } from '../../core/store/scanStore'

/** An 80 pt list picture at 3 pixels per point. */
export const THUMBNAIL_LONG_EDGE = 240

type Format = 'jpg' | 'png'

/** The image files that one operation writes, so that it can delete them together. */
export class ScanFileBatch {
	private readonly paths: string[] = []

	constructor(private readonly services: Pick<Services, 'fileStorage' | 'imageRenderer'>) {}

	/** Returns the path of the new file. */
	writeImage(image: SkImage, format: Format = 'jpg'): string {
		const path = `${SCAN_DIRECTORY}/${createId()}.${format}`
		this.services.fileStorage.writeBytes(path, encodeImage(image, format))
		this.paths.push(path)
		return path
	}

	writeResizedImage(image: SkImage, size: Size, format?: Format): string {
		if (size.width === image.width() && size.height === image.height()) {
			return this.writeImage(image, format)
		}
		return withDisposalScope(track =>
			this.writeImage(track(resizeImage(this.services.imageRenderer, image, size)), format)
		)
	}

	writeThumbnail(image: SkImage, format?: Format): string {
		const size = limitLongEdge(getImageSize(image), THUMBNAIL_LONG_EDGE)
		return this.writeResizedImage(image, size, format)
	}

	deleteFiles(): void {
		for (const path of this.paths) this.services.fileStorage.deleteFile(path)
	}
}
