import { toRadians } from '../../core/geometry/scalar'
import type { Rect } from '../../core/geometry/size'
import type { SceneName, SheetPose } from '../FakeSettingsStore'
import { drawSketch } from './drawSketch'
import { drawWood } from './drawWood'
import { getSheetToDeskMatrix, SHEET_SIZE } from './sceneGeometry'
import { LIGHTHOUSE_SKETCH, STILL_LIFE_SKETCH } from './sketches'

const PAPER_COLOR = '#f8f5ec'
/** The pencil, with its tip at the origin, as SVG paths and their colors. */
const PENCIL_PARTS = [
	['M0 0 L48 -9 H384 Q389 0 384 9 H48 Z', '#e3c293'],
	['M0 0 L15 -2.8 V2.8 Z', '#34343a'],
	['M48 -9 H360 V-3 H48 Q41 -6 48 -9', '#37705a'],
	['M48 -3 H360 V3.5 H48 Q41 0 48 -3', '#1f513f'],
	['M48 3.5 H360 V9 H48 Q41 6 48 3.5', '#133528'],
	['M354 -9 H362 V9 H354 Z', '#d2b36a'],
	['M362 -9 H384 Q390 0 384 9 H362 Z', '#18181a']
]

/** Canvas shadows ignore the transform, so `distance` is converted from desk units to pixels. */
function fillWithShadow(context: CanvasRenderingContext2D, path: Path2D, distance: number): void {
	const { a, b } = context.getTransform()
	const distancePx = distance * Math.hypot(a, b)
	context.save()
	context.shadowColor = 'rgb(28 14 4 / 50%)'
	context.shadowBlur = 2 * distancePx
	context.shadowOffsetX = distancePx / 2
	context.shadowOffsetY = distancePx
	context.fill(path)
	context.restore()
}

function drawSheet(context: CanvasRenderingContext2D, scene: SceneName, pose: SheetPose): void {
	const [scaleX, skewX, offsetX, skewY, scaleY, offsetY] = getSheetToDeskMatrix(pose)
	context.save()
	context.transform(scaleX, skewY, skewX, scaleY, offsetX, offsetY)
	if (scene !== 'lowContrast') {
		context.fillStyle = PAPER_COLOR
		fillWithShadow(context, new Path2D(`M0 0 H${SHEET_SIZE.width} V${SHEET_SIZE.height} H0 Z`), 5)
	}
	if (scene !== 'blankSheet') {
		drawSketch(context, scene === 'otherDrawing' ? LIGHTHOUSE_SKETCH : STILL_LIFE_SKETCH)
	}
	context.restore()
}

function drawPencil(context: CanvasRenderingContext2D): void {
	context.save()
	context.translate(-170, 290)
	context.rotate(toRadians(-5))
	PENCIL_PARTS.forEach(([path, color], index) => {
		context.fillStyle = color
		if (index === 0) fillWithShadow(context, new Path2D(path), 6)
		else context.fill(new Path2D(path))
	})
	context.restore()
}

/** Darkens the desk with the distance from a lamp above the sheet's top left corner. */
function drawLampFalloff(context: CanvasRenderingContext2D, bounds: Rect): void {
	const gradient = context.createRadialGradient(-140, -340, 120, -140, -340, 1200)
	gradient.addColorStop(0, 'rgb(40 24 10 / 0%)')
	gradient.addColorStop(0.45, 'rgb(40 24 10 / 8%)')
	gradient.addColorStop(1, 'rgb(40 24 10 / 32%)')
	context.fillStyle = gradient
	context.fillRect(bounds.x, bounds.y, bounds.width, bounds.height)
}

/** Draws the part of the desk within `bounds` as seen from above, in desk coordinates. */
export function drawDesk(
	context: CanvasRenderingContext2D,
	scene: SceneName,
	pose: SheetPose,
	bounds: Rect
): void {
	if (scene === 'lowContrast') {
		// The table has the color of the paper, so the sheet has no visible edge.
		context.fillStyle = PAPER_COLOR
		context.fillRect(bounds.x, bounds.y, bounds.width, bounds.height)
	} else {
		drawWood(context, bounds)
		drawPencil(context)
	}
	if (scene !== 'noSheet') drawSheet(context, scene, pose)
	drawLampFalloff(context, bounds)
}
