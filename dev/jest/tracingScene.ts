import {
	PaintStyle,
	Skia,
	type SkCanvas,
	type SkImage,
	type SkPaint
} from '@shopify/react-native-skia'

import { CAMERA_CENTER, CAMERA_SIZE } from '../../core/geometry/cameraSpace'
import {
	composeMatrices,
	createTranslation,
	IDENTITY_MATRIX,
	type Matrix3
} from '../../core/geometry/matrix'
import type { Rect } from '../../core/geometry/size'
import { readRgbaPixels } from '../../core/imaging/imagePixels'
import { createRandomGenerator } from '../../core/vision/randomGenerator'
import type { RgbaImage } from '../../core/vision/rgbaImage'
import { cpuImageRenderer } from '../imageRenderer.fake'

export const SHEET_RECT: Rect = { x: 130, y: 310, width: 460, height: 650 }
export const DRAWING_RECT: Rect = { x: 180, y: 380, width: 360, height: 500 }

const LIGHT_WOOD_COLOR = '#b9a487'
const DESK_LINE_COUNT = 120
const ARC_COUNT = 24
const MAX_ARC_SIZE = 110

/** Draws in sheet coordinates, which are camera coordinates while the sheet is at rest. */
type Drawing = (canvas: SkCanvas, paint: SkPaint) => void

type TracingScene = {
	/** The sheet is blank without it. */
	readonly drawing?: Drawing
	/** Moves the sheet, but not the desk. */
	readonly sheetMotion?: Matrix3
	readonly deskColor?: string
	/** In camera coordinates. */
	readonly handRect?: Rect
	/** From 0 (black) to 1. */
	readonly brightness?: number
	readonly pixelsPerUnit?: number
}

/** Returns the matrix that applies `steps` with the origin at the center of the view. */
export function createCenteredMotion(steps: readonly Matrix3[]): Matrix3 {
	const { x, y } = CAMERA_CENTER
	return composeMatrices([createTranslation(-x, -y), ...steps, createTranslation(x, y)])
}

/** Returns random arcs inside `bounds`. A greater `arcCount` continues the same drawing. */
export function createArcDrawing(
	seed: number,
	arcCount = ARC_COUNT,
	bounds = DRAWING_RECT
): Drawing {
	return (canvas, paint) => {
		const getRandom = createRandomGenerator(seed)
		const maxSize = Math.min(MAX_ARC_SIZE, bounds.width, bounds.height)
		for (let index = 0; index < arcCount; index++) {
			const width = (maxSize * (1 + getRandom())) / 2
			const height = (maxSize * (1 + getRandom())) / 2
			const x = bounds.x + getRandom() * (bounds.width - width)
			const y = bounds.y + getRandom() * (bounds.height - height)
			canvas.drawArc({ x, y, width, height }, 360 * getRandom(), 160, false, paint)
		}
	}
}

/** Thin dark lines that resemble pencil strokes. */
const drawWoodGrain: Drawing = (canvas, paint) => {
	const getRandom = createRandomGenerator(0)
	paint.setColor(Skia.Color('#7d6a50'))
	for (let index = 0; index < DESK_LINE_COUNT; index++) {
		const x = getRandom() * CAMERA_SIZE.width
		const y = getRandom() * CAMERA_SIZE.height
		canvas.drawLine(x, y, x + 100 * (getRandom() - 0.5), y + 100 * getRandom(), paint)
	}
}

/** Renders a camera frame of a sheet on a desk. The caller disposes it. */
export function renderTracingScene(scene: TracingScene): SkImage {
	const {
		drawing,
		sheetMotion = IDENTITY_MATRIX,
		deskColor = LIGHT_WOOD_COLOR,
		handRect,
		brightness = 1,
		pixelsPerUnit = 1
	} = scene
	const size = {
		width: CAMERA_SIZE.width * pixelsPerUnit,
		height: CAMERA_SIZE.height * pixelsPerUnit
	}
	return cpuImageRenderer.renderImage(size, canvas => {
		const fillPaint = Skia.Paint()
		const strokePaint = Skia.Paint()
		strokePaint.setStyle(PaintStyle.Stroke)
		strokePaint.setStrokeWidth(2)
		canvas.scale(pixelsPerUnit, pixelsPerUnit)
		canvas.clear(Skia.Color(deskColor))
		drawWoodGrain(canvas, strokePaint)

		canvas.save()
		canvas.concat(sheetMotion)
		fillPaint.setColor(Skia.Color('#ebe8e2'))
		canvas.drawRect(SHEET_RECT, fillPaint)
		strokePaint.setColor(Skia.Color('#999999'))
		drawing?.(canvas, strokePaint)
		canvas.restore()

		fillPaint.setColor(Skia.Color('#96603f'))
		if (handRect) canvas.drawOval(handRect, fillPaint)
		canvas.drawColor(Skia.Color(`rgba(0, 0, 0, ${1 - brightness})`))
		fillPaint.dispose()
		strokePaint.dispose()
	})
}

export function renderTracingPixels(scene: TracingScene): RgbaImage {
	const image = renderTracingScene(scene)
	const pixels = readRgbaPixels(image)
	image.dispose()
	return pixels
}
