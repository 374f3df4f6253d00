import type { AccessibilityActionEvent, AccessibilityProps } from 'react-native'

import type { Point } from '../../core/geometry/point'
import { scanText } from '../../core/i18n/scanText'

type ActionsByLabel = Record<string, () => void>

/** Returns the four actions that move `point` by `step`. */
export function createMoveActions(
	{ x, y }: Point,
	step: number,
	onMove: (point: Point) => void
): ActionsByLabel {
	return {
		[scanText.move.left]: () => onMove({ x: x - step, y }),
		[scanText.move.right]: () => onMove({ x: x + step, y }),
		[scanText.move.up]: () => onMove({ x, y: y - step }),
		[scanText.move.down]: () => onMove({ x, y: y + step })
	}
}

/** Returns the props that offer `actions` in a screen reader's actions menu. */
export function createActionProps(actions: ActionsByLabel): AccessibilityProps {
	return {
		accessible: true,
		accessibilityActions: Object.keys(actions).map(label => ({ name: label, label })),
		onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
			actions[nativeEvent.actionName]?.()
	}
}
