import { encodeMarkedImage } from '../../../dev/jest/markedImage'
import {
	addMockFile,
	mockDisk,
	Paths,
	resetMockDisk
} from '../../../dev/jest/native/expoFileSystem.mock'
import { mockImages, resetMockImages } from '../../../dev/jest/native/expoImage.mock'
import { PLATFORMS, setPlatform } from '../../../dev/jest/native/platform'
import { getColorDistance, readPixel, renderRects } from '../../../dev/jest/testImages'
import { encodeImage, loadImage } from '../../imaging/imageCodec'
import { readRgbaPixels } from '../../imaging/imagePixels'
import { deviceFileStorage } from './deviceFileStorage'
import { createDeviceImageNormalizer } from './deviceImageNormalizer'

jest.mock('expo-image', () => jest.requireActual('../../../dev/jest/native/expoImage.mock'))

const { normalizeImage } = createDeviceImageNormalizer(deviceFileStorage)
const OPTIONS = { maxLongEdge: 40, format: 'jpg' }

describe.each(PLATFORMS)('on %s', platform => {
	let uri

	beforeEach(() => {
		setPlatform(platform)
		resetMockDisk()
		resetMockImages()
		uri = addMockFile(Paths.cache, 'a.png', encodeMarkedImage({ width: 80, height: 60 }, 'png'))
	})

	test('a large image is bounded without a full-size decode', async () => {
		const image = await normalizeImage(uri, OPTIONS)

		expect(image).toMatchObject({ width: 40, height: 30 })
		expect(mockImages.fullSizeDecodeCount).toBe(0)
	})

	test('a small image is not enlarged', async () => {
		const image = await normalizeImage(uri, { ...OPTIONS, maxLongEdge: 4096 })

		expect(image).toMatchObject({ width: 80, height: 60 })
	})

	test('the png format keeps transparency', async () => {
		const image = await normalizeImage(uri, { ...OPTIONS, format: 'png' })

		const { data } = readRgbaPixels(await loadImage(deviceFileStorage, image.uri))
		expect(data.at(-1)).toBe(0)
	})

	test('an animated image gives a bounded still', async () => {
		mockImages.animatedUris.add(uri)

		expect(await normalizeImage(uri, OPTIONS)).toMatchObject({ width: 40, height: 30 })
	})

	test('an undecodable file rejects with imageUndecodable', async () => {
		const invalidUri = addMockFile(Paths.cache, 'b.png', Uint8Array.of(1, 2, 3))

		await expect(normalizeImage(invalidUri, OPTIONS)).rejects.toMatchObject({
			code: 'imageUndecodable'
		})
	})

	test('a full disk rejects with storageFull and leaves no output', async () => {
		mockDisk.freeByteCount = 100

		await expect(normalizeImage(uri, OPTIONS)).rejects.toMatchObject({ code: 'storageFull' })
		expect([...mockDisk.files.keys()]).toEqual([uri])
	})

	test.each([
		['success', 1e9],
		['failure', 0]
	])('every native image is released after a %s', async (_outcome, freeByteCount) => {
		mockDisk.freeByteCount = freeByteCount

		await Promise.allSettled([normalizeImage(uri, OPTIONS)])

		expect(mockImages.unreleasedObjectCount).toBe(0)
	})
})

test('on iOS, Display P3 values are converted to sRGB', async () => {
	setPlatform('ios')
	resetMockDisk()
	// CanvasKit ignores the P3 surface option, so untagged pixels reach the conversion unchanged.
	const p3Red = renderRects({ width: 4, height: 4 }, 'rgb(202, 54, 51)')

	const { uri } = await normalizeImage(
		addMockFile(Paths.cache, 'red.png', encodeImage(p3Red, 'png')),
		{ ...OPTIONS, format: 'png' }
	)

	const pixel = readPixel(await loadImage(deviceFileStorage, uri), 0, 0)
	expect(getColorDistance(pixel, [220, 30, 40])).toBeLessThanOrEqual(2)
})
