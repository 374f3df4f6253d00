/** SkSL value noise over frame units, so that a texture is the same at every resolution. */
export const NOISE_SOURCE = `
uniform float pixelSize;

// Returns a value in [-0.5, 0.5]. The hash avoids sin(), whose precision differs between GPUs.
float getNoise(float2 point) {
	float2 cell = floor(point);
	float2 weight = point - cell;
	weight *= weight * (3.0 - 2.0 * weight);
	float4 hash = fract((cell.x + cell.y * 157.0 + float4(0.0, 1.0, 157.0, 158.0)) * 0.1031);
	hash *= hash + 33.33;
	hash = fract(hash * hash * 2.0);
	float2 column = mix(hash.xy, hash.zw, weight.y);
	return mix(column.x, column.y, weight.x) - 0.5;
}

// Attenuates detail of the given frequency, in cycles per frame unit, that would alias.
float getDetailGain(float frequency) {
	return min(1.0, 0.7 / (frequency * pixelSize));
}
`
