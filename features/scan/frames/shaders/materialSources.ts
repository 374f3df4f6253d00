import type { Finish } from '../frameBand'

/**
 * Each defines `shadeSurface`. `point` is in frame units, with x along the rail. `diffuse` is 1 on
 * a surface that faces the viewer; `highlight` and `recess` run from 0 to 1.
 */
export const MATERIAL_SOURCES: Record<Finish['material'], string> = {
	wood: `
float3 shadeSurface(float2 point, float diffuse, float highlight, float recess) {
	float figure = getSmoothNoise(point * float2(2.4, 19.0));
	float streak = getNoise(float2(point.x * 5.0, point.y * 210.0 + figure * 5.0));
	float pore = getNoise(float2(point.x * 75.0, point.y * 1500.0 + figure * 30.0));
	// A growth ring darkens gradually and ends abruptly.
	float phase = fract(point.y * 95.0 + figure * 4.5 + streak * 0.25 + pore * 0.14);
	float ring = min(phase * phase * phase, 7.0 * (1.0 - phase)) - 0.2;
	float grain = 0.32 + 0.32 * figure + 0.5 * ring * getDetailGain(260.0)
		+ 0.36 * streak * getDetailGain(260.0) + (0.3 + 0.6 * ring) * pore * getDetailGain(1500.0);
	float3 albedo = mix(color.rgb, darkColor.rgb, grain + 0.5 * recess);
	return albedo * diffuse * (1.0 - 0.45 * recess) + 0.36 * gloss * highlight;
}`,
	metal: `
float3 shadeSurface(float2 point, float diffuse, float highlight, float recess) {
	float sheen = getSmoothNoise(float2(point.x * 4.5 + point.y * 4.0, seed));
	float mottling = getNoise(point * float2(38.0, 75.0))
		+ getNoise(point * float2(160.0, 1100.0)) * getDetailGain(1100.0);
	float reflection = 1.4 * diffuse - 0.6 + 0.36 * sheen + 0.2 * (1.1 - gloss) * mottling;
	float3 metal = mix(darkColor.rgb, color.rgb, max(reflection, 0.0) * (1.0 - 0.95 * recess));
	return mix(metal, 0.62 + 0.46 * color.rgb, highlight * (0.55 + 0.3 * gloss + 0.5 * sheen));
}`,
	paint: `
float3 shadeSurface(float2 point, float diffuse, float highlight, float recess) {
	float brushMark = getNoise(point * float2(14.0, 520.0)) * getDetailGain(520.0);
	float3 albedo = mix(color.rgb, darkColor.rgb, recess) + 0.018 * brushMark;
	// Pale paint reflects light into its own shadows.
	return albedo * mix(diffuse, 1.0, 0.62 * color.g * color.g) + 0.36 * gloss * highlight;
}`
}
