import { StyleSheet } from 'react-native'
import { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated'
import Svg from 'react-native-svg'

import { mapQuad, type Quad } from '../../../core/geometry/quad'
import type { Size } from '../../../core/geometry/size'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { AnimatedPath } from '../AnimatedPath'
import { formatQuadPath } from '../scanGeometry'

/** About the time between two samples, so the outline moves continuously. */
const GLIDE_TIMING = { duration: 240 }

type Props = { outline: Quad; size: Size }

/** Draws the normalized `outline` over a preview of `size` and animates its changes. */
export function LiveOutline({ outline, size }: Props) {
	const { colors } = useAppTheme()
	const target = outline.flatMap(({ x, y }) => [x * size.width, y * size.height])
	const coordinates = useDerivedValue(() => withTiming(target, GLIDE_TIMING))
	const pathProps = useAnimatedProps(() => {
		const values = coordinates.get()
		const quad = mapQuad(outline, (_, index) => ({
			x: values[2 * index],
			y: values[2 * index + 1]
		}))
		return { d: formatQuadPath(quad) }
	})

	return (
		<Svg testID="live-outline" aria-hidden {...size} style={StyleSheet.absoluteFill}>
			<AnimatedPath
				animatedProps={pathProps}
				fill={colors.accent}
				fillOpacity={0.14}
				stroke={colors.accent}
				strokeWidth={3}
				strokeLinejoin="round"
			/>
		</Svg>
	)
}
