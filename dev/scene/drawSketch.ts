import { toRadians } from '../../core/geometry/scalar'
import { createCanvasContext } from '../browser/canvas2d'
import { hashIntegers } from './noise'
import { SHEET_SIZE } from './sceneGeometry'

/** Hatching whose darkness follows `tones`, spread evenly from a point out to `radius`. */
type Shading = { x: number; y: number; radius: number; tones: number[]; anglesDeg: number[] }

/** One element of a sketch, in sheet coordinates. A shaded shape erases what lies behind it. */
export type SketchShape = { path: string; outlineOpacity?: number; shading?: Shading }

const GRAPHITE_RGB = '44 44 54'
/** Sharp in the viewfinder and only slightly soft in a 12-megapixel photo. */
const PIXELS_PER_UNIT = 2
const HATCH_SPACING = 2.7
const HATCH_LENGTH = 46
const GRAIN_TILE_EDGE = 128

const layersBySketch = new Map<SketchShape[], HTMLCanvasElement>()

/** Covers the circle of `radius` about the origin with slightly irregular horizontal strokes. */
function drawHatchStrokes(context: CanvasRenderingContext2D, radius: number, seed: number): void {
	let sampleIndex = 0
	const getRandom = () => hashIntegers(sampleIndex++, seed)
	for (let y = -radius; y < radius; y += HATCH_SPACING) {
		for (let x = -radius - HATCH_LENGTH * getRandom(); x < radius; x += HATCH_LENGTH) {
			context.globalAlpha = 0.45 + 0.55 * getRandom()
			context.lineWidth = 0.6 + 0.7 * getRandom()
			context.beginPath()
			context.moveTo(x - 3, y + 2 * getRandom())
			context.lineTo(x + HATCH_LENGTH, y + 2 * getRandom())
			context.stroke()
		}
	}
}

function drawShading(context: CanvasRenderingContext2D, path: Path2D, shading: Shading): void {
	context.save()
	context.clip(path)
	context.clearRect(0, 0, SHEET_SIZE.width, SHEET_SIZE.height)
	context.translate(shading.x, shading.y)
	const { radius, tones } = shading
	const gradient = context.createRadialGradient(0, 0, 0, 0, 0, radius)
	tones.forEach((tone, index) =>
		gradient.addColorStop(index / (tones.length - 1), `rgb(${GRAPHITE_RGB} / ${tone})`)
	)
	context.fillStyle = gradient
	context.strokeStyle = gradient
	// Smudged graphite between the strokes.
	context.globalAlpha = 0.3
	context.fillRect(-radius, -radius, 2 * radius, 2 * radius)
	for (const angleDeg of shading.anglesDeg) {
		context.rotate(toRadians(angleDeg))
		drawHatchStrokes(context, radius, angleDeg + shading.x)
		context.rotate(toRadians(-angleDeg))
	}
	context.restore()
}

/** Draws one firm line, a broken line that varies its weight, and a faint displaced line. */
function drawOutline(context: CanvasRenderingContext2D, path: Path2D, opacity: number): void {
	context.save()
	context.strokeStyle = `rgb(${GRAPHITE_RGB} / ${opacity})`
	context.lineWidth = 1.3
	context.stroke(path)
	context.globalAlpha = 0.5
	context.setLineDash([58, 23, 31, 47])
	context.translate(0.7, 0.5)
	context.stroke(path)
	context.lineWidth = 0.6
	context.setLineDash([37, 29, 83, 41])
	context.translate(-2.8, -1.6)
	context.stroke(path)
	context.restore()
}

/** Lightens random pixels, as the texture of paper does to graphite. */
function applyPaperGrain(context: CanvasRenderingContext2D): void {
	const grain = new ImageData(GRAIN_TILE_EDGE, GRAIN_TILE_EDGE)
	grain.data.set(grain.data.map((_, index) => 150 * hashIntegers(index, 0) ** 3))
	const tile = createCanvasContext(grain)
	tile.putImageData(grain, 0, 0)
	context.resetTransform()
	context.globalCompositeOperation = 'destination-out'
	for (let y = 0; y < context.canvas.height; y += GRAIN_TILE_EDGE) {
		for (let x = 0; x < context.canvas.width; x += GRAIN_TILE_EDGE) {
			context.drawImage(tile.canvas, x, y)
		}
	}
}

function renderSketchLayer(sketch: SketchShape[]): HTMLCanvasElement {
	const context = createCanvasContext({
		width: SHEET_SIZE.width * PIXELS_PER_UNIT,
		height: SHEET_SIZE.height * PIXELS_PER_UNIT
	})
	context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT)
	context.lineJoin = 'round'
	for (const { path, shading, outlineOpacity = 0.85 } of sketch) {
		if (shading) drawShading(context, new Path2D(path), shading)
		drawOutline(context, new Path2D(path), outlineOpacity)
	}
	applyPaperGrain(context)
	return context.canvas
}

/** Draws `sketch` in pencil on a context that is in sheet coordinates. */
export function drawSketch(context: CanvasRenderingContext2D, sketch: SketchShape[]): void {
	const layer = layersBySketch.get(sketch) ?? renderSketchLayer(sketch)
	layersBySketch.set(sketch, layer)
	context.imageSmoothingQuality = 'medium'
	context.drawImage(layer, 0, 0, layer.width / PIXELS_PER_UNIT, layer.height / PIXELS_PER_UNIT)
}
