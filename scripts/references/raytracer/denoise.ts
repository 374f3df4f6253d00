/** What each pixel of a square image shows: the index of a surface, and its normal (3 values). */
export type GeometryBuffer = { sizePx: number; surfaceIndices: Uint8Array; normals: Float32Array }

/** Pixels whose normals differ by more than about 14° are not mixed. */
const MIN_NORMAL_COSINE = 0.97

function getSimilarity(
	{ surfaceIndices, normals }: GeometryBuffer,
	first: number,
	second: number
): number {
	if (surfaceIndices[first] !== surfaceIndices[second]) return 0
	let cosine = 0
	for (let axis = 0; axis < 3; axis++)
		cosine += normals[first * 3 + axis] * normals[second * 3 + axis]
	return Math.max(cosine - MIN_NORMAL_COSINE, 0) / (1 - MIN_NORMAL_COSINE)
}

/** Averages each pixel with the similar ones of its two neighbors at `stepPx` along `axis`. */
function filterAlongAxis(
	values: Float32Array,
	geometry: GeometryBuffer,
	stepPx: number,
	axis: 'x' | 'y'
): Float32Array {
	const { sizePx } = geometry
	const channelCount = values.length / sizePx ** 2
	const stride = axis === 'x' ? stepPx : stepPx * sizePx
	const filtered = new Float32Array(values.length)
	for (let index = 0; index < sizePx * sizePx; index++) {
		const position = axis === 'x' ? index % sizePx : Math.floor(index / sizePx)
		const previous = position >= stepPx ? index - stride : index
		const next = position < sizePx - stepPx ? index + stride : index
		const previousWeight = getSimilarity(geometry, index, previous)
		const nextWeight = getSimilarity(geometry, index, next)
		for (let channel = 0; channel < channelCount; channel++) {
			const sum =
				values[index * channelCount + channel] +
				values[previous * channelCount + channel] * previousWeight +
				values[next * channelCount + channel] * nextWeight
			filtered[index * channelCount + channel] = sum / (1 + previousWeight + nextWeight)
		}
	}
	return filtered
}

/** Removes sampling noise with an edge-avoiding à-trous filter, one pass for each of `stepsPx`. */
export function denoiseValues(
	values: Float32Array,
	geometry: GeometryBuffer,
	stepsPx: number[]
): Float32Array {
	return stepsPx.reduce(
		(current, stepPx) =>
			filterAlongAxis(filterAlongAxis(current, geometry, stepPx, 'x'), geometry, stepPx, 'y'),
		values
	)
}
