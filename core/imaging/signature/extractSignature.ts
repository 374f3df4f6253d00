import type { SkImage } from '@shopify/react-native-skia'

import { getLongEdge, limitLongEdge, type Rect, type Size } from '../../geometry/size'
import type { RgbaImage } from '../../vision/rgbaImage'
import { withDisposalScope } from '../disposalScope'
import { createImageFromPixels } from '../imageFromPixels'
import { drawImageInRect, getImageSize, readRgbaPixels, resizeImage } from '../imagePixels'
import type { ImageRenderer } from '../imageRenderer'
import { createImageShader, createShaderPaint } from '../shaderPaint'
import { detectInk, getPixelBounds } from './inkDetection'
import { BACKGROUND_CELL_PX, estimateBackground } from './paperBackground'
import { tintSignature } from './tintSignature'

/** The size of the trimmed signature, and where the whole photo lies in its pixel coordinates. */
type Crop = { size: Size; photoRect: Rect }

const MAX_SIGNATURE_EDGE_PX = 1024
/** The margin around the ink, as a fraction of its long edge. */
const MARGIN_FRACTION = 0.03
/** The long edge of the thumbnail that is analyzed. */
const THUMBNAIL_EDGE_PX = 512
/** Extends the ink mask over the soft edges of the strokes, in thumbnail pixels. */
const MASK_RADIUS_PX = 2
const MIN_VISIBLE_ALPHA = 16
/** An image with more visible pixels is a photo, even if it has transparent corners. */
const MAX_CUTOUT_COVERAGE = 0.6

const INK_OPACITY_SOURCE = `
uniform shader photo;
uniform shader background;
uniform shader mask;
uniform float2 photoOrigin;
uniform float2 thumbnailScale;
uniform float cellSize;
uniform float inkContrast;

// Paper grain stays below this contrast.
const float GRAIN_CONTRAST = 0.08;

half4 main(float2 point) {
	float2 thumbnailPoint = (point - photoOrigin) * thumbnailScale;
	half4 color = photo.eval(point);
	float contrast = 1.0 - color.g / max(background.eval(thumbnailPoint / cellSize).g, 0.01);
	float opacity = smoothstep(GRAIN_CONTRAST, inkContrast, contrast);
	return half4(0.0, 0.0, 0.0, opacity * color.a * mask.eval(thumbnailPoint).a);
}`

function findVisiblePixels({ data, width, height }: RgbaImage): number[] {
	const indices: number[] = []
	for (let index = 0; index < width * height; index++) {
		if (data[index * 4 + 3] >= MIN_VISIBLE_ALPHA) indices.push(index)
	}
	return indices
}

function computeCrop(inkIndices: number[], thumbnailSize: Size, photoSize: Size): Crop {
	const bounds = getPixelBounds(inkIndices, thumbnailSize.width)
	const margin = Math.ceil(MARGIN_FRACTION * getLongEdge(bounds))
	const paddedSize = { width: bounds.width + 2 * margin, height: bounds.height + 2 * margin }
	const scale = Math.min(
		getLongEdge(photoSize) / getLongEdge(thumbnailSize),
		MAX_SIGNATURE_EDGE_PX / getLongEdge(paddedSize)
	)
	const scaleLength = (length: number) => Math.round(length * scale)
	return {
		size: { width: scaleLength(paddedSize.width), height: scaleLength(paddedSize.height) },
		photoRect: {
			x: scaleLength(margin - bounds.x),
			y: scaleLength(margin - bounds.y),
			width: scaleLength(thumbnailSize.width),
			height: scaleLength(thumbnailSize.height)
		}
	}
}

function cropPhoto(renderer: ImageRenderer, photo: SkImage, crop: Crop): SkImage {
	return renderer.renderImage(crop.size, canvas => drawImageInRect(canvas, photo, crop.photoRect))
}

function createInkMask(inkIndices: number[], { width, height }: Size): RgbaImage {
	const data = new Uint8Array(width * height * 4)
	for (const index of inkIndices) {
		const left = Math.max((index % width) - MASK_RADIUS_PX, 0)
		const right = Math.min((index % width) + MASK_RADIUS_PX + 1, width)
		const top = Math.max(Math.floor(index / width) - MASK_RADIUS_PX, 0)
		const bottom = Math.min(Math.floor(index / width) + MASK_RADIUS_PX + 1, height)
		for (let y = top; y < bottom; y++)
			data.fill(255, (y * width + left) * 4, (y * width + right) * 4)
	}
	return { width, height, data }
}

function removePaper(
	renderer: ImageRenderer,
	photo: SkImage,
	thumbnail: RgbaImage
): SkImage | null {
	const background = estimateBackground(thumbnail)
	const ink = detectInk(thumbnail, background)
	if (!ink) return null

	const crop = computeCrop(ink.indices, thumbnail, getImageSize(photo))
	return withDisposalScope(track => {
		const inputs = [
			track(cropPhoto(renderer, photo, crop)),
			track(createImageFromPixels(background)),
			track(createImageFromPixels(createInkMask(ink.indices, thumbnail)))
		]
		const uniforms = {
			photoOrigin: [crop.photoRect.x, crop.photoRect.y],
			thumbnailScale: [
				thumbnail.width / crop.photoRect.width,
				thumbnail.height / crop.photoRect.height
			],
			cellSize: BACKGROUND_CELL_PX,
			inkContrast: ink.contrast
		}
		const shaders = inputs.map(image => track(createImageShader(image)))
		const paint = track(createShaderPaint(INK_OPACITY_SOURCE, uniforms, shaders))
		return renderer.renderImage(crop.size, canvas => canvas.drawPaint(paint))
	})
}

/**
 * Converts a photo of ink on paper, or an image with a transparent background, to black ink on a
 * transparent background, trimmed and at most 1024 px long. Returns null if `photo` has no ink.
 */
export function extractSignature(renderer: ImageRenderer, photo: SkImage): SkImage | null {
	const photoSize = getImageSize(photo)
	const thumbnailSize = limitLongEdge(photoSize, THUMBNAIL_EDGE_PX)
	return withDisposalScope(track => {
		const thumbnail = readRgbaPixels(track(resizeImage(renderer, photo, thumbnailSize)))
		const visibleIndices = findVisiblePixels(thumbnail)
		const coverage = visibleIndices.length / (thumbnailSize.width * thumbnailSize.height)
		if (coverage === 0) return null
		if (coverage > MAX_CUTOUT_COVERAGE) return removePaper(renderer, photo, thumbnail)

		const crop = computeCrop(visibleIndices, thumbnailSize, photoSize)
		return tintSignature(renderer, track(cropPhoto(renderer, photo, crop)), 'black')
	})
}
