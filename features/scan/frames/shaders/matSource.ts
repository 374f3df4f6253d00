import type { MatBand } from '../frameBand'
import { NOISE_SOURCE } from './noiseSource'

/** Each defines `getTexture`, the relative change of brightness at a point. */
const TEXTURE_SOURCES: Record<MatBand['texture'], string> = {
	paper: `
float getTexture(float2 point) {
	// The rotation hides the axes of the noise lattice.
	return 0.03 * getDetailGain(500.0) * getNoise(float2x2(400.0, 300.0, -300.0, 400.0) * point);
}`,
	linen: `
float getTexture(float2 point) {
	float threads = getNoise(point * float2(45.0, 480.0)) + getNoise(point.yx * float2(45.0, 480.0));
	return 0.12 * getDetailGain(480.0) * threads;
}`
}

const MAIN_SOURCE = `
uniform float4 color;
uniform float2 frameSize;

half4 main(float2 point) {
	float falloff = 0.015 - 0.02 * dot(point / frameSize, float2(0.8, 1.2));
	return half4(color.rgb * (1.0 + falloff + getTexture(point)), 1.0);
}`

/** Returns the SkSL that shades a mat, in frame units from the frame's top left corner. */
export function getMatSource({ texture }: MatBand): string {
	return NOISE_SOURCE + TEXTURE_SOURCES[texture] + MAIN_SOURCE
}
