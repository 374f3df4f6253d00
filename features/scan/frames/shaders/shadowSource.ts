/** SkSL for a soft shadow that fades out between y = 0 and y = `shadowLength`. */
export const SHADOW_SOURCE = `
uniform float shadowLength;

const float MAX_OPACITY = 0.34;

half4 main(float2 point) {
	float strength = saturate(1.0 - point.y / shadowLength);
	return half4(0.0, 0.0, 0.0, MAX_OPACITY * strength * strength * (1.7 - 0.7 * strength));
}`
