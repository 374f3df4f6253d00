import { processUniforms, Skia, type SkImage } from '@shopify/react-native-skia'

import type { Size } from '../../core/geometry/size'
import { withDisposalScope } from '../../core/imaging/disposalScope'
import { createImageFromPixels } from '../../core/imaging/imageFromPixels'
import { readRgbaPixels } from '../../core/imaging/imagePixels'
import { createOverlayUniforms, getOverlayEffect } from '../../core/imaging/overlay/overlayShader'
import { renderOverlaySource } from '../../core/imaging/overlay/overlaySource'
import { createImageShader } from '../../core/imaging/shaderPaint'
import { cpuImageRenderer } from '../imageRenderer.fake'

type View = Parameters<typeof createOverlayUniforms>[0] & { simplify: number }

/** A strip at the analysis size keeps line art fast and its coordinates unscaled. */
export const STRIP_SIZE = { width: 1024, height: 96 }
const DEFAULT_VIEW: View = {
	opacity: 1,
	brightness: 0,
	valueMode: 'original',
	simplify: 0,
	lineArt: false,
	lineThreshold: 128,
	lineColor: 'blue'
}

export function createColorImage(
	getPixel: (x: number, y: number) => number[],
	size = STRIP_SIZE
): SkImage {
	const bytes = new Uint8Array(size.width * size.height * 4)
	for (let index = 0; index < size.width * size.height; index++) {
		bytes.set(getPixel(index % size.width, Math.floor(index / size.width)), index * 4)
	}
	return createImageFromPixels({ ...size, data: bytes })
}

export function createGrayImage(
	getLevel: (x: number, y: number) => number,
	size = STRIP_SIZE
): SkImage {
	return createColorImage((x, y) => {
		const level = getLevel(x, y)
		return [level, level, level, 255]
	}, size)
}

/** Returns `height` rows of [r, g, b, a] pixels, as the drawing screen shows `reference`. */
export function renderRows(reference: SkImage, overrides: Partial<View>, { width, height }: Size) {
	const view = { ...DEFAULT_VIEW, ...overrides }
	const { data } = withDisposalScope(track => {
		const source = track(renderOverlaySource(cpuImageRenderer, reference, view))
		const effect = getOverlayEffect()
		const uniforms = processUniforms(effect, createOverlayUniforms(view))
		const paint = track(Skia.Paint())
		paint.setShader(
			track(effect.makeShaderWithChildren(uniforms, [track(createImageShader(source))]))
		)
		const overlay = cpuImageRenderer.renderImage({ width, height }, canvas => {
			canvas.scale(width / source.width(), height / source.height())
			canvas.drawPaint(paint)
		})
		return readRgbaPixels(track(overlay))
	})
	const getPixel = (index: number) => Array.from(data.subarray(index * 4, index * 4 + 4))
	return Array.from({ length: height }, (_, y) =>
		Array.from({ length: width }, (_, x) => getPixel(y * width + x))
	)
}

export function renderMiddleRow(
	reference: SkImage,
	overrides: Partial<View>,
	width = STRIP_SIZE.width
) {
	return renderRows(reference, overrides, { width, height: 1 })[0]
}
