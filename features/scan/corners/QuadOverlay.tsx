import { StyleSheet } from 'react-native'
import { useAnimatedProps, type DerivedValue } from 'react-native-reanimated'
import Svg from 'react-native-svg'

import { createRectQuad, type Quad } from '../../../core/geometry/quad'
import type { Size } from '../../../core/geometry/size'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { AnimatedPath } from '../AnimatedPath'
import { formatQuadPath } from '../scanGeometry'

type Props = {
	/** In points from the top left of the parent. */
	quad: DerivedValue<Quad>
	size: Size
	color: string
}

/** Outlines `quad` and dims the rest of its parent. */
export function QuadOverlay({ quad, size: { width, height }, color }: Props) {
	const { colors } = useAppTheme()
	const boundsPath = formatQuadPath(createRectQuad({ x: 0, y: 0, width, height }))
	const scrimProps = useAnimatedProps(() => ({ d: boundsPath + formatQuadPath(quad.get()) }))
	const outlineProps = useAnimatedProps(() => ({ d: formatQuadPath(quad.get()) }))

	return (
		<Svg aria-hidden width={width} height={height} style={styles.overlay}>
			<AnimatedPath
				animatedProps={scrimProps}
				fill={colors.background}
				fillOpacity={0.6}
				fillRule="evenodd"
			/>
			<AnimatedPath
				animatedProps={outlineProps}
				fill="none"
				stroke={color}
				strokeWidth={2}
				strokeLinejoin="round"
			/>
		</Svg>
	)
}

const styles = StyleSheet.create({
	overlay: { position: 'absolute', pointerEvents: 'none' }
})
