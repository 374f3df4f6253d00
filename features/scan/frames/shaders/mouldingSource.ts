import type { MouldingBand } from '../frameBand'
import { MATERIAL_SOURCES } from './materialSources'
import { NOISE_SOURCE } from './noiseSource'
import { ORNAMENT_SOURCES } from './ornamentSources'

const UNIFORM_SOURCE = `
uniform float4 profile;
uniform float4 color;
uniform float4 darkColor;
uniform float gloss;
uniform float bandWidth;
uniform float ornamentPitch;
uniform float3 lightDirection;
uniform float seed;
`

const MAIN_SOURCE = `
const float EDGE_RADIUS = 0.0035;

float getProfileTilt(float fraction) {
	float3 quadratic = mix(profile.xyz, profile.yzw, fraction);
	float2 line = mix(quadratic.xy, quadratic.yz, fraction);
	return mix(line.x, line.y, fraction);
}

half4 main(float2 point) {
	float across = saturate(point.y / bandWidth) - 0.5;
	float edgeDistance = (0.5 - abs(across)) * bandWidth;
	float edge = saturate(1.0 - edgeDistance / min(EDGE_RADIUS + pixelSize, 0.2 * bandWidth));
	float3 relief = getRelief(float2(point.x / ornamentPitch, across));
	relief *= getDetailGain(3.0 / bandWidth);

	float2 tilt = relief.xy;
	tilt.y += mix(getProfileTilt(across + 0.5), 0.9 * sign(across), edge * edge);
	float3 normal = normalize(float3(tilt, sqrt(max(1.0 - dot(tilt, tilt), 0.02))));
	float recess = max(relief.z, 0.5 * edge * edge * edge);

	float diffuse = 0.48 + 0.52 * max(dot(normal, lightDirection), -0.1) / lightDirection.z;
	// A wide lobe, as from a window: a point light would leave no highlight on a straight rail.
	float3 halfway = normalize(lightDirection + float3(0.0, 0.0, 1.0));
	float lobe = saturate((dot(normal, halfway) - 0.86) / 0.115);
	float highlight = lobe * lobe * lobe * (1.0 - recess);
	return half4(saturate(shadeSurface(point + seed, diffuse, highlight, recess)), 1.0);
}`

/**
 * Returns the SkSL that shades one rail of `band`, in frame units: x runs along the rail from its
 * center, and y from its outer edge towards the artwork.
 */
export function getMouldingSource({ finish, ornament = 'plain' }: MouldingBand): string {
	return [
		NOISE_SOURCE,
		UNIFORM_SOURCE,
		ORNAMENT_SOURCES[ornament],
		MATERIAL_SOURCES[finish.material],
		MAIN_SOURCE
	].join('\n')
}
