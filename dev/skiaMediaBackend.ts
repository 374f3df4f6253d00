import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia'

import { limitLongEdge, type Rect, type Size } from '../core/geometry/size'
import { decodeImage, encodeImage } from '../core/imaging/imageCodec'
import { getImageSize, resizeImage } from '../core/imaging/imagePixels'
import { encodeAscii } from '../core/imaging/import/BinaryFile'
import type { FakeSettings, FakeSettingsStore } from './FakeSettingsStore'
import { cpuImageRenderer } from './imageRenderer.fake'
import type { MediaBackend } from './mediaBackend'
import { AUDIO_CODEC_ID } from './SavedFileLog'
import {
	getDeskToImageMatrix,
	getRotatedSize,
	getSheetToDeskMatrix,
	SHEET_SIZE
} from './scene/sceneGeometry'

/** The size of the image that stands in for a gallery photo and for every bundled asset. */
const SAMPLE_IMAGE_SIZE: Size = { width: 120, height: 160 }
const DESK_COLOR = '#8a5c3a'
const PAPER_COLOR = '#f3f0e6'
const PENCIL_COLOR = '#44444c'

function fillRect(canvas: SkCanvas, rect: Rect, color: string): void {
	const paint = Skia.Paint()
	paint.setColor(Skia.Color(color))
	canvas.drawRect(rect, paint)
	paint.dispose()
}

/** Draws the scene in flat colors, with one rectangle in place of the drawing. */
function drawScene(canvas: SkCanvas, { scene, sheetPose }: FakeSettings, size: Size): void {
	if (scene === 'dark') return canvas.clear(Skia.Color('black'))
	canvas.clear(Skia.Color(scene === 'lowContrast' ? PAPER_COLOR : DESK_COLOR))
	if (scene === 'noSheet' || scene === 'lowContrast') return
	canvas.concat(getDeskToImageMatrix(sheetPose.pitchDeg, size))
	canvas.concat(getSheetToDeskMatrix(sheetPose))
	fillRect(canvas, { x: 0, y: 0, ...SHEET_SIZE }, PAPER_COLOR)
	if (scene === 'blankSheet') return
	fillRect(
		canvas,
		{ x: 80, y: scene === 'drawing' ? 100 : 480, width: 120, height: 60 },
		PENCIL_COLOR
	)
}

function encodeAndDispose(image: SkImage, format: 'jpg' | 'png') {
	const result = { ...getImageSize(image), bytes: encodeImage(image, format) }
	image.dispose()
	return result
}

/** The media backend for Jest, which has Skia but no DOM. */
export function createSkiaMediaBackend(settings: FakeSettingsStore): MediaBackend {
	function renderScene(size: Size, rotationDeg = 0): SkImage {
		const outputSize = getRotatedSize(size, rotationDeg)
		return cpuImageRenderer.renderImage(outputSize, canvas => {
			canvas.translate(outputSize.width / 2, outputSize.height / 2)
			canvas.rotate(rotationDeg, 0, 0)
			canvas.translate(-size.width / 2, -size.height / 2)
			drawScene(canvas, settings.getSnapshot(), size)
		})
	}

	return {
		Viewfinder: () => null,
		async encodeScene({ size }, rotationDeg) {
			return encodeAndDispose(renderScene(size, rotationDeg), 'jpg')
		},
		async encodeVideo(withAudio) {
			const header = withAudio ? `V_VP8 ${AUDIO_CODEC_ID}` : 'V_VP8'
			return Uint8Array.from(encodeAscii(header))
		},
		async chooseFile() {
			const { bytes } = encodeAndDispose(renderScene(SAMPLE_IMAGE_SIZE), 'jpg')
			return { bytes, fileName: 'photo.jpg' }
		},
		async transcodeImage(source, { maxLongEdge, format }) {
			const image = ArrayBuffer.isView(source)
				? decodeImage(source)
				: renderScene(SAMPLE_IMAGE_SIZE)
			const size = limitLongEdge(getImageSize(image), maxLongEdge)
			const resizedImage = resizeImage(cpuImageRenderer, image, size)
			image.dispose()
			return encodeAndDispose(resizedImage, format)
		}
	}
}
