import type { ViewStyle } from 'react-native'

export const SCREEN_MARGIN = 16
export const MIN_TOUCH_SIZE = 44
export const HEADER_HEIGHT = 56

export const RADIUS = { button: 12, card: 16, sheet: 24, round: 999 } as const

/** Grids gain columns from this width. */
export const WIDE_LAYOUT_WIDTH = 700

/** Forms and sheets are a centered column on wide windows. */
export const CENTERED_COLUMN: ViewStyle = { width: '100%', maxWidth: 520, alignSelf: 'center' }

export const SOFT_SHADOW = '0 2px 10px rgba(20, 24, 40, 0.10)'

/** Reanimated skips this animation when Reduce Motion is on. */
export const SHORT_SPRING = { duration: 220, dampingRatio: 0.9 }
