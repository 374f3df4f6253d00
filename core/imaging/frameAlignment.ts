import type { SkImage } from '@shopify/react-native-skia'

import { yieldToEventLoop } from '../async/delay'
import { CAMERA_SIZE } from '../geometry/cameraSpace'
import type { AlignmentResult } from '../vision/alignment/alignmentResult'
import { registerFrames, type FramePair } from '../vision/alignment/registerFrames'
import type { RgbaImage } from '../vision/rgbaImage'
import { withDisposalScope } from './disposalScope'
import { readRgbaPixels, resizeImage } from './imagePixels'
import type { ImageRenderer } from './imageRenderer'

function readFramePixels(renderer: ImageRenderer, frame: SkImage): RgbaImage {
	if (frame.width() === CAMERA_SIZE.width && frame.height() === CAMERA_SIZE.height) {
		return readRgbaPixels(frame)
	}
	return withDisposalScope(track =>
		readRgbaPixels(track(resizeImage(renderer, frame, CAMERA_SIZE)))
	)
}

/** The Skia stage of `alignFrames`: reads both frames at one pixel per camera unit. */
export function readFramePair(
	renderer: ImageRenderer,
	pair: FramePair<SkImage>
): FramePair<RgbaImage> {
	return {
		...pair,
		anchor: readFramePixels(renderer, pair.anchor),
		current: readFramePixels(renderer, pair.current)
	}
}

/**
 * Estimates the sheet's homography from the anchor to the current frame, or declines if it is
 * unsure. The frames are 9:16 images of any size; all geometry is in camera coordinates. Both
 * images are read before this function returns, and it yields to the event loop between stages.
 */
export async function alignFrames(
	renderer: ImageRenderer,
	pair: FramePair<SkImage>
): Promise<AlignmentResult> {
	return registerFrames(readFramePair(renderer, pair), yieldToEventLoop)
}
