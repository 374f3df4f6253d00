import { FilterMode, MipmapMode, TileMode, type SkShader } from '@shopify/react-native-skia'

import { createImageFromPixels } from '../../../../core/imaging/imageFromPixels'
import { createRandomGenerator } from '../../../../core/vision/randomGenerator'

const TILE_EDGE_PX = 128
const SEED = 1

/** Returns the repeating tile of random red values that `NOISE_SOURCE` samples. */
export function createNoiseShader(): SkShader {
	const getRandom = createRandomGenerator(SEED)
	const data = new Uint8Array(TILE_EDGE_PX * TILE_EDGE_PX * 4).fill(255)
	for (let offset = 0; offset < data.length; offset += 4) data[offset] = getRandom() * 256

	const tile = createImageFromPixels({ width: TILE_EDGE_PX, height: TILE_EDGE_PX, data })
	const shader = tile.makeShaderOptions(
		TileMode.Repeat,
		TileMode.Repeat,
		FilterMode.Linear,
		MipmapMode.None
	)
	tile.dispose()
	return shader
}
