/** SkSL value noise over frame units, so that a texture is the same at every resolution. */
export const NOISE_SOURCE = `
uniform shader noiseTile;
uniform float pixelSize;

// Returns a value in [-0.5, 0.5] with one random sample per unit of point.
float getNoise(float2 point) {
	return noiseTile.eval(point).r - 0.5;
}

// Hides the creases of bilinear interpolation, which show at low frequencies.
float getSmoothNoise(float2 point) {
	float2 weight = fract(point);
	return getNoise(floor(point) + 0.5 + weight * weight * (3.0 - 2.0 * weight));
}

// Attenuates detail of the given frequency, in cycles per frame unit, that would alias.
float getDetailGain(float frequency) {
	return min(1.0, 0.7 / (frequency * pixelSize));
}
`
