import type { Point } from './point'

export type Size = { readonly width: number; readonly height: number }
export type Rect = Point & Size

export function getLongEdge(size: Size): number {
	'worklet'
	return Math.max(size.width, size.height)
}

/** Scales `size` so that its long edge is `longEdge`, in whole pixels of at least 1. */
export function scaleToLongEdge(size: Size, longEdge: number): Size {
	const scale = longEdge / getLongEdge(size)
	return {
		width: Math.max(1, Math.round(size.width * scale)),
		height: Math.max(1, Math.round(size.height * scale))
	}
}

/** Shrinks `size` to a long edge of at most `maxLongEdge`. It never enlarges. */
export function limitLongEdge(size: Size, maxLongEdge: number): Size {
	return scaleToLongEdge(size, Math.min(getLongEdge(size), maxLongEdge))
}

function centerScaledSize(content: Size, container: Size, scale: number): Rect {
	const width = content.width * scale
	const height = content.height * scale
	return { x: (container.width - width) / 2, y: (container.height - height) / 2, width, height }
}

/** Returns the largest centered rectangle of `content`'s aspect ratio inside `container`. */
export function getContainRect(content: Size, container: Size): Rect {
	const scale = Math.min(container.width / content.width, container.height / content.height)
	return centerScaledSize(content, container, scale)
}

/** Returns the smallest centered rectangle of `content`'s aspect ratio that covers `container`. */
export function getCoverRect(content: Size, container: Size): Rect {
	const scale = Math.max(container.width / content.width, container.height / content.height)
	return centerScaledSize(content, container, scale)
}
