import type { Page } from '@playwright/test'
import sharp from 'sharp'

import type { Point } from '../../core/geometry/point'
import type { Rect, Size } from '../../core/geometry/size'
import type { RgbaImage } from '../../core/vision/rgbaImage'
import { waitForFrames } from './waitForFrames'

export async function decodePixels(bytes: Uint8Array): Promise<RgbaImage> {
	const { data, info } = await sharp(bytes)
		.ensureAlpha()
		.raw()
		.toBuffer({ resolveWithObject: true })
	return { width: info.width, height: info.height, data }
}

/** Returns the pixels of the viewport, or of `clip`, at one pixel per point. */
export async function capturePixels(page: Page, clip?: Rect): Promise<RgbaImage> {
	await waitForFrames(page)
	return decodePixels(await page.screenshot({ clip, scale: 'css' }))
}

/** Returns the red, green, blue and alpha values at `point`. */
export function getPixel(image: RgbaImage, point: Point): number[] {
	const offset = 4 * (Math.floor(point.y) * image.width + Math.floor(point.x))
	return [...image.data.subarray(offset, offset + 4)]
}

/** A color ramp from black to white, with a disc that shows flips and rotations. */
const SAMPLE_SVG_CONTENT = `
	<linearGradient id="ramp">
		<stop stop-color="#000" /><stop offset="0.5" stop-color="#b8743c" /><stop offset="1" stop-color="#fff" />
	</linearGradient>
	<rect width="100%" height="100%" fill="url(#ramp)" />
	<circle cx="72%" cy="22%" r="12%" fill="#14285a" />`

/** Returns a JPEG of `svgContent` in the form that `app.pickFile` takes. */
export async function createImageFile(
	{ width, height }: Size = { width: 600, height: 800 },
	svgContent = SAMPLE_SVG_CONTENT
) {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${svgContent}</svg>`
	const buffer = await sharp(Buffer.from(svg))
		.flatten({ background: 'white' })
		.jpeg({ quality: 92 })
		.toBuffer()
	return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer }
}
