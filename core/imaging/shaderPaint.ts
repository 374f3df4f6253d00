import {
	FilterMode,
	MipmapMode,
	processUniforms,
	Skia,
	TileMode,
	type SkImage,
	type SkPaint,
	type SkRuntimeEffect,
	type SkShader,
	type Uniforms
} from '@shopify/react-native-skia'

const effectsBySource = new Map<string, SkRuntimeEffect>()

/** Compiles the SkSL `source` on first use. The effect is shared, so callers never dispose it. */
export function getRuntimeEffect(source: string): SkRuntimeEffect {
	const effect = effectsBySource.get(source) ?? Skia.RuntimeEffect.Make(source)
	if (!effect) throw new Error(`Cannot compile the SkSL source:\n${source}`)
	effectsBySource.set(source, effect)
	return effect
}

/** Returns a paint that runs the SkSL `source`. `children` are its `uniform shader` inputs. */
export function createShaderPaint(
	source: string,
	uniforms: Uniforms,
	children: SkShader[] = []
): SkPaint {
	const effect = getRuntimeEffect(source)
	const shader = effect.makeShaderWithChildren(processUniforms(effect, uniforms), children)
	const paint = Skia.Paint()
	paint.setShader(shader)
	shader.dispose()
	return paint
}

/** Returns a shader that samples `image` bilinearly in pixel coordinates, clamped at its edges. */
export function createImageShader(image: SkImage): SkShader {
	return image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None)
}
