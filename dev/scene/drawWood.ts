import type { Rect } from '../../core/geometry/size'
import { createCanvasContext } from '../browser/canvas2d'
import { sampleNoise } from './noise'

const WALNUT_RGB = [143, 97, 62]
/** The grain runs vertically, so a texel can be this many desk units tall. */
const TEXEL_HEIGHT = 10

/** Returns the relative brightness at a desk point: broad bands, growth rings and fine pores. */
function sampleGrain(x: number, y: number): number {
	const acrossGrain = x + 0.03 * y + 46 * sampleNoise(x / 210, y / 520)
	return (
		1 +
		0.2 * sampleNoise(acrossGrain / 70, y / 900) +
		0.17 * sampleNoise(acrossGrain / 11, y / 380) +
		0.13 * sampleNoise(acrossGrain / 2.6, y / 70)
	)
}

/** Fills `bounds`, in desk coordinates, with wood. */
export function drawWood(context: CanvasRenderingContext2D, bounds: Rect): void {
	// Texels lie on a fixed grid, so that every view shows the same grain.
	const left = Math.floor(bounds.x)
	const top = Math.floor(bounds.y / TEXEL_HEIGHT) * TEXEL_HEIGHT
	const width = Math.ceil(bounds.width) + 1
	const height = Math.ceil(bounds.height / TEXEL_HEIGHT) + 1
	const texels = new ImageData(width, height)
	const { data } = texels
	for (let index = 0; index < width * height; index++) {
		const brightness = sampleGrain(
			left + (index % width),
			top + Math.floor(index / width) * TEXEL_HEIGHT
		)
		for (let channel = 0; channel < 3; channel++) {
			data[4 * index + channel] = WALNUT_RGB[channel] * brightness
		}
		data[4 * index + 3] = 255
	}
	const texture = createCanvasContext(texels)
	texture.putImageData(texels, 0, 0)
	context.drawImage(texture.canvas, left, top, width, height * TEXEL_HEIGHT)
}
