/** Saturated colors, so that an overlay line cannot be mistaken for pencil. */
export const LINE_COLORS = {
	blue: '#1463FF',
	red: '#F0142F',
	green: '#00A544',
	magenta: '#E312C8'
} as const

export type LineColor = keyof typeof LINE_COLORS
