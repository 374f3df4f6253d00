// Stands in for expo-image and expo-image-manipulator, on real pixels. Follows ImageLoadTask.kt,
// ImageManipulatorModule.kt and ImageManipulatorUtils.swift.
import type { SkImage } from '@shopify/react-native-skia'
import { Platform } from 'react-native'

import { limitLongEdge, type Size } from '../../../core/geometry/size'
import { decodeImage, encodeImage } from '../../../core/imaging/imageCodec'
import { getImageSize, resizeImage } from '../../../core/imaging/imagePixels'
import { createId } from '../../../core/storage/createId'
import { cpuImageRenderer } from '../../imageRenderer.fake'
import { getRotatedSize } from '../../scene/sceneGeometry'
import { addMockFile, File, mockDisk, Paths } from './expoFileSystem.mock'
import { createCodedError, createStorageFullError } from './platform'

export const mockImages = {
	animatedUris: new Set<string>(),
	fullSizeDecodeCount: 0,
	unreleasedObjectCount: 0
}

export function resetMockImages(): void {
	mockImages.animatedUris.clear()
	mockImages.fullSizeDecodeCount = 0
	mockImages.unreleasedObjectCount = 0
}

class SharedImage {
	isAnimated = false

	constructor(public image: SkImage) {
		mockImages.unreleasedObjectCount += 1
	}

	get width() {
		return this.image.width()
	}

	get height() {
		return this.image.height()
	}

	release() {
		mockImages.unreleasedObjectCount -= 1
	}
}

class RenderedImage extends SharedImage {
	/** On a full disk iOS rejects, and Android resolves with a partial file. */
	async saveAsync({ format }: { format: string }) {
		const bytes = encodeImage(this.image, format === 'png' ? 'png' : 'jpg')
		if (Platform.OS === 'ios' && bytes.length > mockDisk.freeByteCount) {
			throw createStorageFullError()
		}
		const path = `ImageManipulator/${createId()}`
		const uri = addMockFile(Paths.cache, path, bytes.slice(0, mockDisk.freeByteCount))
		return { uri, width: this.width, height: this.height, base64: null }
	}
}

class ManipulatorContext extends SharedImage {
	resize(size: Size) {
		this.image = resizeImage(cpuImageRenderer, this.image, size)
	}

	rotate(degrees: number) {
		const { width, height } = this
		const size = getRotatedSize({ width, height }, degrees)
		this.image = cpuImageRenderer.renderImage(size, canvas => {
			canvas.translate(size.width / 2, size.height / 2)
			canvas.rotate(degrees, 0, 0)
			canvas.drawImage(this.image, -width / 2, -height / 2)
		})
	}

	async renderAsync() {
		return new RenderedImage(this.image)
	}
}

export const Image = {
	clearDiskCache: jest.fn(async () => true),

	async loadAsync(uri: string, { maxWidth }: { maxWidth: number }) {
		const image = decodeImage(new File(uri).bytesSync())
		const size = limitLongEdge(getImageSize(image), maxWidth)
		const sharedImage = new SharedImage(resizeImage(cpuImageRenderer, image, size))
		sharedImage.isAnimated = mockImages.animatedUris.has(uri)
		return sharedImage
	}
}

/** @public Reached through `jest.mock`. */
export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' }

/** @public Reached through `jest.mock`. */
export const ImageManipulator = {
	manipulate(source: string | SharedImage) {
		if (typeof source === 'string') {
			mockImages.fullSizeDecodeCount += 1
			return new ManipulatorContext(decodeImage(new File(source).bytesSync()))
		}
		if (Platform.OS === 'android' && source.isAnimated) {
			throw createCodedError('ERR_ILLEGAL_ARGUMENT', 'The drawable cannot be converted to a bitmap')
		}
		return new ManipulatorContext(source.image)
	}
}
