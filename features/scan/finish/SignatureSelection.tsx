import { StyleSheet, View } from 'react-native'
import Animated, {
	useAnimatedStyle,
	useDerivedValue,
	type SharedValue
} from 'react-native-reanimated'

import { toRadians } from '../../../core/geometry/scalar'
import type { Rect } from '../../../core/geometry/size'
import { scanText } from '../../../core/i18n/scanText'
import type { SignaturePlacement } from '../../../core/storage/schemas/scan'
import { RADIUS } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { createActionProps, createMoveActions } from '../accessibilityActions'
import { constrainPlacement, getSignatureSize } from '../composition/signatureLayout'
import { AngleReadout } from './AngleReadout'

const BOX_PADDING = 5
const READOUT_SIZE = { width: 64, height: 28 }
const HANDLE_OFFSET = -5
const HANDLE_POSITIONS = [
	{ left: HANDLE_OFFSET, top: HANDLE_OFFSET },
	{ right: HANDLE_OFFSET, top: HANDLE_OFFSET },
	{ right: HANDLE_OFFSET, bottom: HANDLE_OFFSET },
	{ left: HANDLE_OFFSET, bottom: HANDLE_OFFSET }
]

// The steps of the accessibility actions. The distance is a fraction of the artwork.
const MOVE_STEP = 0.05
const SCALE_STEP = 1.2
const ANGLE_STEP_DEG = 5

type Props = {
	storedPlacement: SignaturePlacement
	placement: SharedValue<SignaturePlacement>
	aspectRatio: number
	artworkRect: Rect
	/** Called by accessibility actions only. The preview handles touches. */
	onChange: (placement: SignaturePlacement) => void
}

function createSignatureActions({ storedPlacement: stored, onChange }: Props) {
	const applyChanges = (changes: Partial<SignaturePlacement>) => onChange({ ...stored, ...changes })
	const { enlarge, shrink, rotateLeft, rotateRight } = scanText.signature
	return {
		...createMoveActions(stored, MOVE_STEP, applyChanges),
		[enlarge]: () => applyChanges({ scale: stored.scale * SCALE_STEP }),
		[shrink]: () => applyChanges({ scale: stored.scale / SCALE_STEP }),
		[rotateLeft]: () => applyChanges({ angleDeg: stored.angleDeg - ANGLE_STEP_DEG }),
		[rotateRight]: () => applyChanges({ angleDeg: stored.angleDeg + ANGLE_STEP_DEG })
	}
}

/** The box around the signature and its angle readout. Neither is part of the picture. */
export function SignatureSelection(props: Props) {
	const { storedPlacement, placement, aspectRatio, artworkRect } = props
	const { colors } = useAppTheme()
	const box = useDerivedValue(() => {
		const { x, y, scale, angleDeg } = constrainPlacement(placement.get(), aspectRatio, artworkRect)
		const size = getSignatureSize(aspectRatio, artworkRect)
		return {
			centerX: artworkRect.x + x * artworkRect.width,
			centerY: artworkRect.y + y * artworkRect.height,
			width: size.width * scale + 2 * BOX_PADDING,
			height: size.height * scale + 2 * BOX_PADDING,
			angleDeg
		}
	})
	const boxStyle = useAnimatedStyle(() => {
		const { centerX, centerY, width, height, angleDeg } = box.get()
		const transform = [
			{ translateX: centerX - width / 2 },
			{ translateY: centerY - height / 2 },
			{ rotate: `${angleDeg}deg` }
		]
		return { width, height, transform }
	})
	const readoutStyle = useAnimatedStyle(() => {
		const { centerX, centerY, width, height, angleDeg } = box.get()
		const angle = toRadians(angleDeg)
		const boundsHeight = Math.abs(width * Math.sin(angle)) + Math.abs(height * Math.cos(angle))
		return { transform: [{ translateX: centerX }, { translateY: centerY - boundsHeight / 2 }] }
	})
	const handleColors = { backgroundColor: colors.onAccent, borderColor: colors.accent }
	const label = [
		scanText.signature.element,
		scanText.position(storedPlacement.x, storedPlacement.y),
		scanText.signature.angle(storedPlacement.angleDeg)
	].join(', ')

	return (
		<>
			<Animated.View
				role="img"
				aria-label={label}
				{...createActionProps(createSignatureActions(props))}
				style={[styles.box, { borderColor: colors.accent }, boxStyle]}
			>
				{HANDLE_POSITIONS.map((position, index) => (
					<View key={index} style={[styles.handle, handleColors, position]} />
				))}
			</Animated.View>
			<Animated.View aria-hidden style={[styles.readout, readoutStyle]}>
				<AngleReadout placement={placement} />
			</Animated.View>
		</>
	)
}

const styles = StyleSheet.create({
	box: { position: 'absolute', left: 0, top: 0, borderWidth: 1.5 },
	handle: {
		position: 'absolute',
		width: 8,
		height: 8,
		borderRadius: RADIUS.round,
		borderWidth: 1.5
	},
	readout: {
		...READOUT_SIZE,
		position: 'absolute',
		left: -READOUT_SIZE.width / 2,
		top: -READOUT_SIZE.height,
		alignItems: 'center',
		justifyContent: 'center'
	}
})
