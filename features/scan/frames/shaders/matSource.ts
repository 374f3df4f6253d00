import type { MatBand } from '../frameBand'
import { NOISE_SOURCE } from './noiseSource'

/** Each defines `getTexture`, the relative change of brightness at a point. */
const TEXTURE_SOURCES: Record<MatBand['texture'], string> = {
	paper: `
float getTexture(float2 point) {
	// The rotation hides the axes of the noise lattice.
	return 0.036 * getDetailGain(900.0) * getNoise(float2x2(720.0, 540.0, -540.0, 720.0) * point);
}`,
	linen: `
float getTexture(float2 point) {
	float2 frequency = float2(70.0, 800.0);
	float threads = getNoise(point * frequency) + getNoise(point.yx * frequency);
	// The regular weave would cause moire, so it fades out below 4 pixels a period.
	float2 weave = abs(fract(point * 330.0) - 0.5) - 0.25;
	float weaveGain = saturate(4.0 - 5300.0 * pixelSize);
	return 0.1 * getDetailGain(800.0) * threads + weaveGain * weave.x * weave.y;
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
