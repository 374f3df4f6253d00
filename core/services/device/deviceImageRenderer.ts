import { Skia } from '@shopify/react-native-skia'

import { createImageRenderer } from '../../imaging/imageRenderer'

export const deviceImageRenderer = createImageRenderer(size =>
	Skia.Surface.MakeOffscreen(size.width, size.height)
)
