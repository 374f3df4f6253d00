import { Skia } from '@shopify/react-native-skia'

import { createImageRenderer } from '../core/imaging/imageRenderer'

/** Renders with real Skia on the CPU, for environments without a GPU context. */
export const cpuImageRenderer = createImageRenderer(size =>
	Skia.Surface.Make(size.width, size.height)
)
