import type { ComponentType } from 'react'

import type { Size } from '../core/geometry/size'
import type { NormalizeOptions } from '../core/services/imageNormalizer'

export type ChosenFile = {
	bytes: Uint8Array
	fileName?: string
	focalLength35mm?: number
}

export type EncodedImage = Size & { bytes: Uint8Array }

/** A picture of the scene. Every picture has the same vertical field of view. */
export type SceneView = { size: Size; torchOn: boolean }

/** The pixel work of the fake camera, picker and normalizer: Skia under Jest, DOM in a browser. */
export interface MediaBackend {
	/** Shows the scene and fills its parent. */
	Viewfinder: ComponentType<SceneView>
	/** Returns a JPEG of `view`, rotated clockwise by `rotationDeg`, a multiple of 90. */
	encodeScene(view: SceneView, rotationDeg: number): Promise<EncodedImage>
	/** Returns a short WebM clip of the scene. */
	encodeVideo(withAudio: boolean): Promise<Uint8Array>
	/** Resolves null if the user cancels. */
	chooseFile(): Promise<ChosenFile | null>
	/** `source` is a file's content or an asset's module ID. Rejects if it cannot be decoded. */
	transcodeImage(source: Uint8Array | number, options: NormalizeOptions): Promise<EncodedImage>
}
