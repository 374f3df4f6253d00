// Renders the value studies. Usage: npm run assets:references [-- <name> ...]
import { mkdir } from 'node:fs/promises'
import path from 'node:path'

import sharp from 'sharp'

import { renderScene } from './raytracer/renderScene'
import { IMAGE_SIZE_PX, THUMBNAIL_SIZE_PX } from './referenceSizes'
import { SCENE_FACTORIES } from './studies'

const OUTPUT_DIRECTORY = 'assets/references/studies'
/** Rendering larger and downscaling smooths the edges. */
const RENDER_SIZE_PX = IMAGE_SIZE_PX * 1.5
/** Value bands reveal the JPEG blocks of a smooth gradient at a lower quality. */
const JPEG_OPTIONS = { quality: 94, chromaSubsampling: '4:4:4' }

async function renderStudy(name: string): Promise<void> {
	if (!(name in SCENE_FACTORIES)) throw new RangeError(`name must be a study, received ${name}`)
	const pixels = renderScene(SCENE_FACTORIES[name](), RENDER_SIZE_PX)
	const writeImage = (fileName: string, sizePx: number) =>
		sharp(pixels, { raw: { width: RENDER_SIZE_PX, height: RENDER_SIZE_PX, channels: 3 } })
			.resize(sizePx, sizePx, { kernel: 'mitchell' })
			.jpeg(JPEG_OPTIONS)
			.toFile(path.join(OUTPUT_DIRECTORY, fileName))
	await writeImage(`${name}.jpg`, IMAGE_SIZE_PX)
	await writeImage(`${name}-thumbnail.jpg`, THUMBNAIL_SIZE_PX)
}

async function renderStudies(names: string[]): Promise<void> {
	await mkdir(OUTPUT_DIRECTORY, { recursive: true })
	for (const name of names) {
		await renderStudy(name)
		console.log(`Rendered ${name}`)
	}
}

const requestedNames = process.argv.slice(2)
void renderStudies(requestedNames.length > 0 ? requestedNames : Object.keys(SCENE_FACTORIES))
