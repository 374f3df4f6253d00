import { Skia, type SkCanvas } from '@shopify/react-native-skia'

import type { Rect } from '../../../core/geometry/size'
import { withDisposalScope } from '../../../core/imaging/disposalScope'

const VIEW_BOX_EDGE = 100

/** The app icon on a rounded square, as filled SVG paths from back to front. */
const LOGO_SHAPES = [
	{
		color: '#1F6FEB',
		path: 'M23 0H77a23 23 0 0 1 23 23V77a23 23 0 0 1-23 23H23A23 23 0 0 1 0 77V23A23 23 0 0 1 23 0Z'
	},
	{ color: '#FFFFFF', path: 'M21 35H40V54a10 10 0 0 0 20 0V39H79V54a29 29 0 0 1-58 0Z' },
	{
		color: '#D3E4FF',
		path: 'M27.33 35h6.34V54a16.33 16.33 0 0 0 32.66 0V39h6.34V54a22.67 22.67 0 0 1-45.34 0Z'
	},
	{ color: '#FF9B8C', path: 'M21 32.5V26a7 7 0 0 1 7-7h5a7 7 0 0 1 7 7v6.5Z' },
	{
		color: '#FFC873',
		path: 'M60 39L68.2 17.5q1.3-3 2.6 0L79 39q-3.17 4.6-6.33 0q-3.17 4.6-6.34 0q-3.17 4.6-6.33 0Z'
	},
	{ color: '#14204A', path: 'M65.45 24.7L68.2 17.5q1.3-3 2.6 0L73.55 24.7q-4.05 1.8-8.1 0Z' }
]

export function drawLogo(canvas: SkCanvas, target: Rect): void {
	canvas.save()
	canvas.translate(target.x, target.y)
	canvas.scale(target.width / VIEW_BOX_EDGE, target.height / VIEW_BOX_EDGE)
	withDisposalScope(track => {
		const paint = track(Skia.Paint())
		for (const shape of LOGO_SHAPES) {
			const path = Skia.Path.MakeFromSVGString(shape.path)
			if (!path) throw new Error(`Cannot parse the SVG path "${shape.path}"`)
			paint.setColor(Skia.Color(shape.color))
			canvas.drawPath(track(path), paint)
		}
	})
	canvas.restore()
}
