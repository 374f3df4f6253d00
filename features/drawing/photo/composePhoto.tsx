import { drawAsPicture } from '@shopify/react-native-skia'

import { waitUntilForeground } from '../../../core/async/foreground'
import { CAMERA_SIZE } from '../../../core/geometry/cameraSpace'
import type { Size } from '../../../core/geometry/size'
import { withDisposalScope } from '../../../core/imaging/disposalScope'
import { decodeImage, encodeImage } from '../../../core/imaging/imageCodec'
import { getImageSize } from '../../../core/imaging/imagePixels'
import type { ImageRenderer } from '../../../core/imaging/imageRenderer'
import type { OpenDrawing } from '../../../core/storage/schemas/drawing'
import { createOverlayMatrix } from '../geometry/overlayMatrix'
import type { OverlaySource } from '../session/OverlayImageModel'
import { OverlayScene } from '../stage/OverlayScene'
import { createSceneUniforms, listCrosshairLines, listGuideLines } from '../stage/sceneValues'

type OverlayContent = {
	drawing: OpenDrawing
	referenceSize: Size
	/** Null if the reference is hidden. */
	source: OverlaySource | null
}

/** Draws the overlay on `frameBytes`, a picture of the camera view, and returns it as a JPEG. */
export async function composePhoto(
	renderer: ImageRenderer,
	frameBytes: Uint8Array,
	{ drawing, referenceSize, source }: OverlayContent
): Promise<Uint8Array> {
	const matrix = createOverlayMatrix(drawing.overlay, referenceSize)
	const picture =
		source &&
		(await drawAsPicture(
			<OverlayScene
				image={source.image}
				matrix={matrix}
				uniforms={createSceneUniforms(drawing.overlay, source.lineArt)}
				guideLines={listGuideLines(matrix, drawing.guides, referenceSize)}
				crosshairLines={listCrosshairLines(matrix, drawing.keyPoints)}
			/>
		))

	await waitUntilForeground()
	// A frame without an overlay is encoded again too, which removes its metadata.
	return withDisposalScope(track => {
		if (picture) track(picture)
		const frame = track(decodeImage(frameBytes))
		const photo = renderer.renderImage(getImageSize(frame), canvas => {
			canvas.drawImage(frame, 0, 0)
			canvas.scale(frame.width() / CAMERA_SIZE.width, frame.height() / CAMERA_SIZE.height)
			if (picture) canvas.drawPicture(picture)
		})
		return encodeImage(track(photo), 'jpg')
	})
}
