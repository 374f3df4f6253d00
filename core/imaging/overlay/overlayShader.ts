import type { SkRuntimeEffect, Uniforms } from '@shopify/react-native-skia'

import { getRuntimeEffect } from '../shaderPaint'
import { LINE_COLORS, type LineColor } from './lineColors'

type OverlayView = {
	/** 0 to 1. */
	readonly opacity: number
	/** Offset in 8-bit levels, -100 to 100. */
	readonly brightness: number
	readonly valueMode: 'original' | 2 | 3 | 5 | 7
	/** Takes precedence over `valueMode`, and must match the option of `renderOverlaySource`. */
	readonly lineArt: boolean
	/** 0 to 255. A higher value keeps fewer lines. */
	readonly lineThreshold: number
	readonly lineColor: LineColor
}

const OVERLAY_SKSL = `
uniform shader source;
uniform float opacity;
uniform float brightness;
uniform float levelCount;
uniform float isLineArt;
uniform float lineThreshold;
uniform float3 lineColor;

const float EPSILON = 0.001;
// Lines fade within this range of the threshold. A hard cut turns rounding into speckle.
const float FADE_RANGE = 0.015;

float3 getAdjustedColor(float4 texel) {
	return saturate(texel.rgb / max(texel.a, EPSILON) + brightness);
}

float4 shadeOriginal(float4 texel) {
	return float4(getAdjustedColor(texel), 1.0) * texel.a;
}

// Quantizes after sampling, so that scaling adds no intermediate tones.
float4 shadeValueBands(float4 texel) {
	float3 colorOnWhite = texel.rgb + (1.0 - texel.a);
	// Rounding to 8-bit levels removes the error of a half-precision texture read.
	float3 levels = floor(saturate(colorOnWhite + brightness) * 255.0 + 0.5);
	float luminance = dot(levels, float3(0.299, 0.587, 0.114)) + EPSILON;
	float band = floor(luminance * levelCount / 256.0);
	return float4(float3(band / (levelCount - 1.0)), 1.0);
}

// The texel is premultiplied (strength, dark luminance, light luminance, coverage).
float4 shadeLines(float4 texel) {
	float3 stroke = texel.rgb / max(texel.a, EPSILON);
	float3 adjusted = getAdjustedColor(texel);
	// Brightness weakens a line by the share of its contrast that is clipped to black or white.
	float unclippedShare = (adjusted.b - adjusted.g + EPSILON) / (stroke.b - stroke.g + EPSILON);
	float visibility = smoothstep(-FADE_RANGE, FADE_RANGE, stroke.r * unclippedShare - lineThreshold);
	// A steeper coverage ramp keeps magnified edges sharp and minified lines solid.
	return float4(lineColor, 1.0) * visibility * smoothstep(0.0, 0.65, texel.a);
}

half4 main(float2 position) {
	float4 texel = source.eval(position);
	float4 color;
	if (isLineArt > 0.0) {
		color = shadeLines(texel);
	} else if (levelCount > 0.0) {
		color = shadeValueBands(texel);
	} else {
		color = shadeOriginal(texel);
	}
	return half4(color * opacity);
}`

/** Returns the effect whose only child shader samples the image from `renderOverlaySource`. */
export function getOverlayEffect(): SkRuntimeEffect {
	return getRuntimeEffect(OVERLAY_SKSL)
}

/** Converts `#RRGGBB` to channels from 0 to 1. */
function parseHexColor(color: string): number[] {
	'worklet'
	return [1, 3, 5].map(offset => parseInt(color.slice(offset, offset + 2), 16) / 255)
}

export function createOverlayUniforms(view: OverlayView): Uniforms {
	'worklet'
	return {
		opacity: view.opacity,
		brightness: view.brightness / 255,
		levelCount: view.valueMode === 'original' ? 0 : view.valueMode,
		isLineArt: view.lineArt ? 1 : 0,
		lineThreshold: view.lineThreshold / 255,
		lineColor: parseHexColor(LINE_COLORS[view.lineColor])
	}
}
