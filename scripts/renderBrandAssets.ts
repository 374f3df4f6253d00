import { mkdir, readdir } from 'node:fs/promises'
import path from 'node:path'

import sharp from 'sharp'

const ICON_SOURCE_PATH = 'assets/source/app-icon.svg'
const ICON_OUTPUT_DIRECTORY = 'assets/brand'
const ILLUSTRATION_SOURCE_DIRECTORY = 'assets/source/illustrations'
const ILLUSTRATION_OUTPUT_DIRECTORY = 'assets/illustrations'

/** sharp renders one SVG unit as one pixel at 72 dpi; illustrations are 3x. */
const ILLUSTRATION_DENSITY_DPI = 72 * 3

const SQUARE_CSS = '#tile { display: none }'
const ROUNDED_TILE_CSS = '#background { display: none }'
const PENCIL_ONLY_CSS = '#background, #tile { display: none }'
const LIGHT_LEAD_CSS = '#lead { fill: #7DB0FF }'
/** Scales about the center to fit Android's safe zone, a circle of 66/108 of the canvas. */
const SAFE_ZONE_CSS = '#pencil { transform: matrix(0.68, 0, 0, 0.68, 16, 16) }'
/** iOS maps the luminance of a tinted icon to the user's color. */
const GRAYSCALE_CSS = `
	#background, #tile { fill: #000 }
	#stripe { stroke: #D0D0D0 }
	#eraser, #wood { fill: #A0A0A0 }
	#lead { fill: #FFF }`
/** Android reads only the alpha channel of a monochrome icon. */
const ALPHA_ONLY_CSS = `
	#stripe { display: none }
	#eraser, #wood, #lead { fill: #FFF }
	#eraser, #wood { opacity: 0.55 }`

type IconVariant = { name: string; sizePx: number; styles: string[]; isOpaque?: boolean }

const ICON_VARIANTS: IconVariant[] = [
	{ name: 'icon', sizePx: 1024, styles: [SQUARE_CSS], isOpaque: true },
	{ name: 'icon-dark', sizePx: 1024, styles: [PENCIL_ONLY_CSS, LIGHT_LEAD_CSS] },
	{ name: 'icon-tinted', sizePx: 1024, styles: [GRAYSCALE_CSS], isOpaque: true },
	{ name: 'adaptive-icon', sizePx: 1024, styles: [PENCIL_ONLY_CSS, SAFE_ZONE_CSS] },
	{
		name: 'monochrome-icon',
		sizePx: 1024,
		styles: [PENCIL_ONLY_CSS, SAFE_ZONE_CSS, ALPHA_ONLY_CSS]
	},
	{ name: 'splash-icon', sizePx: 1024, styles: [ROUNDED_TILE_CSS] },
	{ name: 'logo', sizePx: 128, styles: [ROUNDED_TILE_CSS] }
]

async function renderIcons(): Promise<void> {
	await mkdir(ICON_OUTPUT_DIRECTORY, { recursive: true })
	for (const { name, sizePx, styles, isOpaque } of ICON_VARIANTS) {
		const icon = sharp(ICON_SOURCE_PATH, { svg: { stylesheet: styles.join('\n') } }).resize(sizePx)
		// The App Store rejects an icon with an alpha channel.
		if (isOpaque) icon.removeAlpha()
		await icon.png({ compressionLevel: 9 }).toFile(path.join(ICON_OUTPUT_DIRECTORY, `${name}.png`))
	}
}

async function renderIllustrations(): Promise<void> {
	await mkdir(ILLUSTRATION_OUTPUT_DIRECTORY, { recursive: true })
	for (const fileName of await readdir(ILLUSTRATION_SOURCE_DIRECTORY)) {
		const sourcePath = path.join(ILLUSTRATION_SOURCE_DIRECTORY, fileName)
		await sharp(sourcePath, { density: ILLUSTRATION_DENSITY_DPI })
			.png({ compressionLevel: 9 })
			.toFile(path.join(ILLUSTRATION_OUTPUT_DIRECTORY, `${path.parse(fileName).name}.png`))
	}
}

void renderIcons().then(renderIllustrations)
