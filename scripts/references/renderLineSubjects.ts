// Runs on postinstall. The artwork belongs to the imported packages, so its files are not committed.
import { mkdir } from 'node:fs/promises'
import path from 'node:path'

import { createAvatar } from '@dicebear/core'
import * as lorelei from '@dicebear/lorelei'
import agave from '@iconify-icons/game-icons/agave'
import fox from '@iconify-icons/game-icons/fox'
import hummingbird from '@iconify-icons/game-icons/hummingbird'
import monsteraLeaf from '@iconify-icons/game-icons/monstera-leaf'
import oakLeaf from '@iconify-icons/game-icons/oak-leaf'
import octopus from '@iconify-icons/game-icons/octopus'
import olive from '@iconify-icons/game-icons/olive'
import swan from '@iconify-icons/game-icons/swan'
import tigerHead from '@iconify-icons/game-icons/tiger-head'
import sharp from 'sharp'

import { IMAGE_SIZE_PX, THUMBNAIL_SIZE_PX } from './referenceSizes'

const OUTPUT_DIRECTORY = 'assets/references/lines'
/** Thumbnails are opaque, so that black lines also show in the dark theme. */
const THUMBNAIL_BACKGROUND = '#F3F4F6'

/** Turns a filled icon of 512 units into an outline with a margin. */
function createOutlineSvg(icon: { body: string }): string {
	return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}" viewBox="-48 -48 608 608">
		<style>path { fill: #FFF; stroke: #000; stroke-width: 6; stroke-linejoin: round }</style>
		${icon.body}
	</svg>`
}

function createFaceSvg(features: lorelei.Options): string {
	return createAvatar(lorelei, {
		size: IMAGE_SIZE_PX,
		scale: 92,
		beardProbability: 0,
		earringsProbability: 0,
		frecklesProbability: 0,
		glassesProbability: 0,
		hairAccessoriesProbability: 0,
		...features
	}).toString()
}

const SVG_BY_NAME = {
	hummingbird: createOutlineSvg(hummingbird),
	tiger: createOutlineSvg(tigerHead),
	swan: createOutlineSvg(swan),
	fox: createOutlineSvg(fox),
	octopus: createOutlineSvg(octopus),
	monstera: createOutlineSvg(monsteraLeaf),
	oak: createOutlineSvg(oakLeaf),
	olive: createOutlineSvg(olive),
	agave: createOutlineSvg(agave),
	topknot: createFaceSvg({
		hair: ['variant14'],
		head: ['variant04'],
		eyes: ['variant23'],
		eyebrows: ['variant02'],
		nose: ['variant02'],
		mouth: ['happy01']
	}),
	curls: createFaceSvg({
		hair: ['variant24'],
		head: ['variant04'],
		eyes: ['variant02'],
		eyebrows: ['variant09'],
		nose: ['variant04'],
		mouth: ['happy05']
	}),
	bob: createFaceSvg({
		hair: ['variant19'],
		head: ['variant03'],
		eyes: ['variant19'],
		eyebrows: ['variant06'],
		nose: ['variant01'],
		mouth: ['happy03']
	}),
	tousled: createFaceSvg({
		hair: ['variant04'],
		head: ['variant03'],
		eyes: ['variant04'],
		eyebrows: ['variant02'],
		nose: ['variant03'],
		mouth: ['happy02']
	})
}

async function writeLineSubject(name: string, svg: string): Promise<void> {
	const image = sharp(Buffer.from(svg))
	await image
		.clone()
		.toColourspace('b-w')
		.toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`))
	await image
		.resize(THUMBNAIL_SIZE_PX)
		.flatten({ background: THUMBNAIL_BACKGROUND })
		.toFile(path.join(OUTPUT_DIRECTORY, `${name}-thumbnail.png`))
}

async function renderLineSubjects(): Promise<void> {
	await mkdir(OUTPUT_DIRECTORY, { recursive: true })
	for (const [name, svg] of Object.entries(SVG_BY_NAME)) await writeLineSubject(name, svg)
}

void renderLineSubjects()
