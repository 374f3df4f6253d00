import { Slider } from '@miblanchard/react-native-slider'
import { useState } from 'react'
import { StyleSheet, type AccessibilityActionEvent } from 'react-native'

import { AppText } from '../../../core/components/AppText'
import { clampValue } from '../../../core/geometry/scalar'
import type { Range } from '../../../core/storage/schemas/drawing'
import { MIN_TOUCH_SIZE, RADIUS } from '../../../core/theme/layout'
import { useAppTheme } from '../../../core/theme/ThemeContext'
import { ControlRow } from './ControlRow'

const THUMB_SIZE = 24
/** The slider adds this size around its touch area; any height would overlap the next row. */
const TOUCH_OVERFLOW = { width: THUMB_SIZE, height: 0 }
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
const ACCESSIBILITY_STEP_COUNT = 20

type Props = {
	label: string
	/** A whole number within `range`. */
	value: number
	range: Range
	formatValue?: (value: number) => string
	disabled?: boolean
	/** Called while the thumb moves. */
	onPreview?: (value: number) => void
	/** Called once, when the finger lifts. */
	onCommit: (value: number) => void
}

export function LabeledSlider({
	label,
	value,
	range,
	formatValue = String,
	disabled,
	onPreview,
	onCommit
}: Props) {
	const { colors } = useAppTheme()
	const [previewValue, setPreviewValue] = useState<number | null>(null)
	const displayedValue = previewValue ?? value

	function handleChange([nextValue]: number[]) {
		setPreviewValue(nextValue)
		onPreview?.(nextValue)
	}

	function handleRelease([nextValue]: number[]) {
		setPreviewValue(null)
		onCommit(nextValue)
	}

	function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
		const step = Math.ceil((range.max - range.min) / ACCESSIBILITY_STEP_COUNT)
		const nextValue = nativeEvent.actionName === 'increment' ? value + step : value - step
		if (!disabled) onCommit(clampValue(nextValue, range.min, range.max))
	}

	return (
		<ControlRow
			accessible
			accessibilityRole="adjustable"
			aria-label={label}
			aria-disabled={disabled}
			aria-valuemin={range.min}
			aria-valuemax={range.max}
			aria-valuenow={value}
			aria-valuetext={formatValue(value)}
			accessibilityActions={ACCESSIBILITY_ACTIONS}
			onAccessibilityAction={handleAccessibilityAction}
			style={disabled && styles.disabled}
		>
			<AppText variant="captionStrong" style={styles.label}>
				{label}
			</AppText>
			<Slider
				value={displayedValue}
				minimumValue={range.min}
				maximumValue={range.max}
				step={1}
				startFromZero
				disabled={disabled}
				onValueChange={handleChange}
				onSlidingComplete={handleRelease}
				minimumTrackTintColor={colors.accentText}
				maximumTrackTintColor={colors.track}
				thumbTintColor={colors.onAccent}
				thumbTouchSize={TOUCH_OVERFLOW}
				containerStyle={styles.slider}
				trackStyle={styles.track}
				thumbStyle={styles.thumb}
			/>
			<AppText variant="label" tabular maxFontSizeMultiplier={1.3} style={styles.value}>
				{formatValue(displayedValue)}
			</AppText>
		</ControlRow>
	)
}

const styles = StyleSheet.create({
	disabled: { opacity: 0.4 },
	label: { minWidth: 72 },
	slider: { flex: 1, height: MIN_TOUCH_SIZE },
	track: { height: 6, borderRadius: RADIUS.round },
	thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.round },
	value: { minWidth: 44, textAlign: 'right' }
})
