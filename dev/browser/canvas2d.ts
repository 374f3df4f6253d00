import type { Size } from '../../core/geometry/size'

const JPEG_QUALITY = 0.92

export function createCanvasContext(size: Size): CanvasRenderingContext2D {
	const canvas = document.createElement('canvas')
	canvas.width = Math.ceil(size.width)
	canvas.height = Math.ceil(size.height)
	// Selects software rendering, which is faster than the emulated GPU of headless Chromium.
	const context = canvas.getContext('2d', { willReadFrequently: true })
	if (!context) throw new Error(`Cannot create a ${size.width}x${size.height} px canvas`)
	return context
}

export async function encodeCanvas(canvas: HTMLCanvasElement, format: 'jpg' | 'png') {
	const { width, height } = canvas
	// toBlob encodes only while the page is idle, which can take seconds.
	const dataUri = canvas.toDataURL(format === 'png' ? 'image/png' : 'image/jpeg', JPEG_QUALITY)
	const response = await fetch(dataUri)
	return { width, height, bytes: new Uint8Array(await response.arrayBuffer()) }
}
