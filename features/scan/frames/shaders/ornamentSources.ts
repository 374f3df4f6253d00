import type { Ornament } from '../frameBand'

/**
 * Each defines `getRelief`. Its argument is in band widths: x along the rail from its center, and
 * y across it, from -0.5 at the outer edge to 0.5. It returns the offset of the surface normal in
 * xy, and in z the depth of the recess from 0 to 1.
 */
export const ORNAMENT_SOURCES: Record<Ornament, string> = {
	plain: `
float3 getRelief(float2 point) {
	return float3(0.0);
}`,
	beads: `
float3 getRelief(float2 point) {
	float2 offset = 2.0 * float2(fract(point.x + 0.5) - 0.5, point.y);
	return float3(0.92 * offset.x, 0.0, smoothstep(0.8, 1.05, length(offset)));
}`,
	rope: `
float3 getRelief(float2 point) {
	float twist = point.y + 1.2 * point.y * point.y * point.y;
	float offset = 2.0 * fract(point.x + twist) - 1.0;
	return float3(0.6 * offset, 0.4 * offset, smoothstep(0.6, 1.0, abs(offset)));
}`,
	ripple: `
float3 getRelief(float2 point) {
	float phase = 12.566 * (point.x + 0.6 * point.y * point.y);
	return float3(0.5 * sin(phase), 0.0, 0.2 - 0.2 * cos(phase));
}`,
	leaves: `
// Lays a pointed leaf with a central vein over the relief below it.
float3 addLeaf(float3 below, float2 offset, float2 axis) {
	float2 side = float2(-axis.y, axis.x);
	float along = dot(offset, axis) / 0.46;
	float halfWidth = 0.16 * (1.0 - along * along);
	float across = dot(offset, side);
	float edgeDistance = abs(across) - halfWidth;
	float tilt = 5.5 * across - 0.3 * clamp(across / 0.015, -1.0, 1.0);
	float3 leaf = float3(side * tilt + axis * 0.3 * along, 0.45 * saturate(-along));
	below.z = max(below.z, 0.9 - 12.0 * max(edgeDistance, 0.0));
	return mix(leaf, below, smoothstep(-0.012, 0.012, edgeDistance));
}

// A laurel garland that runs from the center of the rail to both corners.
float3 getRelief(float2 point) {
	float2 cell = float2(mod(abs(point.x), 0.625), abs(point.y));
	float2 sideAxis = float2(0.906, 0.423);
	float3 relief = float3(0.0, 0.0, 0.85);
	relief = addLeaf(relief, cell - float2(0.625, 0.28), sideAxis);
	relief = addLeaf(relief, cell - float2(0.0, 0.28), sideAxis);
	relief = addLeaf(relief, cell - float2(0.725, 0.0), float2(1.0, 0.0));
	relief = addLeaf(relief, cell - float2(0.1, 0.0), float2(1.0, 0.0));
	return float3(relief.xy * sign(point), relief.z);
}`,
	bamboo: `
float3 getRelief(float2 point) {
	float position = point.x + 2.5 * getSmoothNoise(float2(0.15 * point.x, seed));
	float offset = mod(position + 0.3 * point.y * point.y, 6.0) - 3.0;
	float swelling = 1.0 - smoothstep(0.0, 0.55, abs(offset));
	float groove = 1.0 - smoothstep(0.015, 0.07, abs(offset));
	return float3(sign(offset) * (0.5 * swelling - groove), 0.0, 0.3 * swelling + 0.7 * groove);
}`
}
