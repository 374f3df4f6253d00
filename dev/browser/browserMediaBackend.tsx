import { Asset } from 'expo-asset'

import { toRadians } from '../../core/geometry/scalar'
import { limitLongEdge, type Size } from '../../core/geometry/size'
import type { FakeSettingsStore } from '../FakeSettingsStore'
import type { EncodedImage, MediaBackend, SceneView } from '../mediaBackend'
import { renderScene } from '../scene/renderScene'
import { getRotatedSize } from '../scene/sceneGeometry'
import { createBlob } from './blobUris'
import { createCanvasContext, encodeCanvas } from './canvas2d'
import { chooseFile } from './chooseFile'
import { recordClip } from './recordClip'
import { SceneViewfinder } from './SceneViewfinder'

const VIDEO_SIZE: Size = { width: 360, height: 640 }

function rotateCanvas(source: HTMLCanvasElement, rotationDeg: number): HTMLCanvasElement {
	if (rotationDeg === 0) return source
	const context = createCanvasContext(getRotatedSize(source, rotationDeg))
	context.translate(context.canvas.width / 2, context.canvas.height / 2)
	context.rotate(toRadians(rotationDeg))
	context.drawImage(source, -source.width / 2, -source.height / 2)
	return context.canvas
}

async function fetchAsset(moduleId: number): Promise<Blob> {
	const response = await fetch(Asset.fromModule(moduleId).uri)
	return response.blob()
}

export function createBrowserMediaBackend(settings: FakeSettingsStore): MediaBackend {
	// The scan screen samples the same frame several times a second.
	const picturesByView = new Map<string, Promise<EncodedImage>>()
	settings.subscribe(() => picturesByView.clear())

	async function encodePicture(view: SceneView, rotationDeg: number): Promise<EncodedImage> {
		const picture = await renderScene(settings.getSnapshot(), view)
		return encodeCanvas(rotateCanvas(picture, rotationDeg), 'jpg')
	}

	return {
		Viewfinder: view => <SceneViewfinder settings={settings} {...view} />,
		chooseFile,
		encodeScene(view, rotationDeg) {
			const viewKey = JSON.stringify([view, rotationDeg])
			const picture = picturesByView.get(viewKey) ?? encodePicture(view, rotationDeg)
			picturesByView.set(viewKey, picture)
			return picture
		},
		async encodeVideo(withAudio) {
			const view = { size: VIDEO_SIZE, torchOn: false }
			return recordClip(await renderScene(settings.getSnapshot(), view), withAudio)
		},
		async transcodeImage(source, { maxLongEdge, format }) {
			// On the web, Metro gives an asset as an object instead of a module ID.
			const blob = ArrayBuffer.isView(source) ? createBlob(source) : await fetchAsset(source)
			const bitmap = await createImageBitmap(blob)
			const size = limitLongEdge(bitmap, maxLongEdge)
			const context = createCanvasContext(size)
			context.imageSmoothingQuality = 'medium'
			context.drawImage(bitmap, 0, 0, size.width, size.height)
			bitmap.close()
			return encodeCanvas(context.canvas, format)
		}
	}
}
