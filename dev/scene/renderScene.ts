import { invertMatrix, projectPoint, type Matrix3 } from '../../core/geometry/matrix'
import { getCoverRect, getLongEdge, type Rect, type Size } from '../../core/geometry/size'
import { createCanvasContext } from '../browser/canvas2d'
import type { FakeSettings, SceneName, SheetPose } from '../FakeSettingsStore'
import type { SceneView } from '../mediaBackend'
import { drawDesk } from './drawDesk'
import { getDeskToImageMatrix, SENSOR_SIZE } from './sceneGeometry'

/** Bounds the memory of the top-down image that is warped into a pitched view. */
const MAX_TOP_VIEW_EDGE = 5000

type SceneSettings = Pick<FakeSettings, 'scene' | 'sceneImageUri' | 'sheetPose'>

/** Returns the desk point that the left end of the image row at `imageY` shows. */
function getRowStart(imageToDesk: Matrix3 | null, imageY: number) {
	const point = imageToDesk && projectPoint(imageToDesk, { x: 0, y: imageY })
	if (!point) throw new RangeError(`The row at imageY=${imageY} is above the desk's horizon`)
	return point
}

function renderTopView(scene: SceneName, pose: SheetPose, bounds: Rect, pixelsPerUnit: number) {
	const context = createCanvasContext({
		width: Math.round(bounds.width * pixelsPerUnit),
		height: Math.round(bounds.height * pixelsPerUnit)
	})
	context.scale(pixelsPerUnit, pixelsPerUnit)
	context.translate(-bounds.x, -bounds.y)
	drawDesk(context, scene, pose, bounds)
	context.resetTransform()
	return context
}

/** A 2D canvas has no perspective, but under a pure pitch each image row is one scaled desk row. */
function renderDeskView(scene: SceneName, pose: SheetPose, size: Size): CanvasRenderingContext2D {
	const imageToDesk = invertMatrix(getDeskToImageMatrix(pose.pitchDeg, size))
	const top = getRowStart(imageToDesk, 0)
	const bottom = getRowStart(imageToDesk, size.height)
	const left = Math.min(top.x, bottom.x)
	const bounds = { x: left, y: top.y, width: -2 * left, height: bottom.y - top.y }
	const viewScale = size.height / SENSOR_SIZE.height
	if (pose.pitchDeg === 0) return renderTopView(scene, pose, bounds, viewScale)

	const scale = Math.min(viewScale, MAX_TOP_VIEW_EDGE / getLongEdge(bounds))
	const topView = renderTopView(scene, pose, bounds, scale).canvas
	const context = createCanvasContext(size)
	const pattern = context.createPattern(topView, 'repeat')
	if (pattern) context.fillStyle = pattern
	for (let row = 0; row < size.height; row++) {
		const start = getRowStart(imageToDesk, row + 0.5)
		const sourceWidth = -2 * start.x * scale
		const sourceX = (start.x - bounds.x) * scale
		const sourceY = (start.y - bounds.y) * scale - 0.5
		const rowScale = size.width / sourceWidth
		context.setTransform(rowScale, 0, 0, 1, -sourceX * rowScale, row - sourceY)
		context.fillRect(sourceX, sourceY, sourceWidth, 1)
	}
	context.resetTransform()
	return context
}

/** The image covers the whole sensor, so a narrower view is a crop of a photo. */
async function renderImageView(uri: string, size: Size): Promise<HTMLCanvasElement> {
	const image = new Image()
	image.src = uri
	await image.decode()
	const sensorWidth = (size.height * SENSOR_SIZE.width) / SENSOR_SIZE.height
	const target = getCoverRect(image, { width: sensorWidth, height: size.height })
	const context = createCanvasContext(size)
	context.imageSmoothingQuality = 'medium'
	context.translate((size.width - sensorWidth) / 2, 0)
	context.drawImage(image, target.x, target.y, target.width, target.height)
	return context.canvas
}

export async function renderScene(
	{ scene, sceneImageUri, sheetPose }: SceneSettings,
	{ size, torchOn }: SceneView
): Promise<HTMLCanvasElement> {
	if (scene === 'imageFile' && sceneImageUri) return renderImageView(sceneImageUri, size)
	const context = renderDeskView(scene, sheetPose, size)
	if (torchOn || scene === 'dark') {
		context.fillStyle = torchOn ? 'rgb(255 252 240 / 8%)' : 'rgb(6 5 5)'
		context.fillRect(0, 0, size.width, size.height)
	}
	return context.canvas
}
