import {
	FilterMode,
	Group,
	ImageShader,
	MipmapMode,
	Points,
	Rect,
	Shader,
	type SkImage,
	type Uniforms
} from '@shopify/react-native-skia'
import type { DerivedValue } from 'react-native-reanimated'

import { createScale, type Matrix3 } from '../../../core/geometry/matrix'
import type { Point } from '../../../core/geometry/point'
import { getImageSize } from '../../../core/imaging/imagePixels'
import { getOverlayEffect } from '../../../core/imaging/overlay/overlayShader'
import { DARK_THEME } from '../../../core/theme/theme'

// Skia's offscreen renderer passes these two values as cubic coefficients, which must be 0 to 1.
// `MipmapMode.Linear` is 2, so it would give no shader.
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Nearest }

// A light and a dark stroke together are visible on white paper and on a dark reference.
const { colors } = DARK_THEME
const GUIDE_STROKES = [
	{ color: colors.scrim, strokeWidth: 2.5, opacity: 0.6 },
	{ color: colors.accentText, strokeWidth: 1.25 }
]
const CROSSHAIR_STROKES = [
	{ color: colors.onAccent, strokeWidth: 4 },
	{ color: colors.accent, strokeWidth: 2 }
]

type Animatable<Value> = Value | DerivedValue<Value>

type LinesProps = { points: Animatable<Point[]>; strokes: typeof CROSSHAIR_STROKES }

function OutlinedLines({ points, strokes }: LinesProps) {
	// Offscreen, native Skia throws on an empty array.
	if (Array.isArray(points) && points.length === 0) return null
	return strokes.map(stroke => (
		<Points
			key={stroke.color}
			mode="lines"
			points={points}
			style="stroke"
			strokeCap="round"
			{...stroke}
		/>
	))
}

type Props = {
	/** Null hides the reference and its guides; the key points stay. */
	image: SkImage | null
	/** Maps reference coordinates to canvas coordinates. */
	matrix: Animatable<Matrix3>
	uniforms: Animatable<Uniforms>
	guideLines: Animatable<Point[]>
	crosshairLines: Animatable<Point[]>
}

/** The Skia elements of the overlay: with shared values on screen, with plain values in a photo. */
export function OverlayScene({ image, matrix, uniforms, guideLines, crosshairLines }: Props) {
	return (
		<>
			{image && (
				<Group matrix={matrix}>
					<Rect
						x={0}
						y={0}
						{...getImageSize(image)}
						matrix={createScale(1 / image.width(), 1 / image.height())}
					>
						<Shader source={getOverlayEffect()} uniforms={uniforms}>
							<ImageShader image={image} tx="clamp" ty="clamp" sampling={SAMPLING} />
						</Shader>
					</Rect>
				</Group>
			)}
			{image && <OutlinedLines points={guideLines} strokes={GUIDE_STROKES} />}
			<OutlinedLines points={crosshairLines} strokes={CROSSHAIR_STROKES} />
		</>
	)
}
