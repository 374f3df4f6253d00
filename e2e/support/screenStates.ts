import { readdirSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'

import type { Page } from '@playwright/test'

import type { FakeSettings } from '../../dev/FakeSettingsStore'
import type { AppFixtures } from './fixtures'
import { waitForFrames } from './waitForFrames'

const SCREENS_DIRECTORY = path.resolve(__dirname, '../screens')
const FILE_SUFFIX = '.screens.ts'
/** A spinner or a running timer never becomes stable. */
const MAX_COMPARISON_COUNT = 8
const FRAMES_PER_COMPARISON = 6

export type ScreenState = {
	/** Lower case with hyphens, and unique in its file. */
	name: string
	settings?: Partial<FakeSettings>
	/** True if the state ends by itself or cannot be resized. It is reached again for each screenshot. */
	isTransient?: boolean
	/** Drives the UI from the first screen, and resolves when the state is visible. */
	reach(fixtures: AppFixtures & { page: Page }): Promise<unknown>
}

/** Returns the `screenStates` export of each `<feature>.screens.ts`, named `<feature>-<name>`. */
export function loadScreenStates(): ScreenState[] {
	const loadModule = createRequire(__filename)
	return readdirSync(SCREENS_DIRECTORY)
		.filter(fileName => fileName.endsWith(FILE_SUFFIX))
		.flatMap(fileName => {
			const states: ScreenState[] = loadModule(path.join(SCREENS_DIRECTORY, fileName)).screenStates
			const feature = path.basename(fileName, FILE_SUFFIX)
			return states.map(state => ({ ...state, name: `${feature}-${state.name}` }))
		})
}

/** Runs in the page. Reanimated and layout changes show in the markup as inline styles. */
async function readMarkupAfterTransitions(): Promise<string> {
	const transitions = document
		.getAnimations()
		.filter(
			({ effect, playState }) =>
				playState === 'running' && effect?.getComputedTiming().endTime !== Infinity
		)
	await Promise.allSettled(transitions.map(transition => transition.finished))
	const loadingImageCount = [...document.images].filter(image => !image.complete).length
	return `${loadingImageCount} ${document.body.innerHTML}`
}

/** Waits until transitions, image loads and layout have stopped changing the page. */
export async function waitForStablePage(page: Page): Promise<void> {
	let previousMarkup = ''
	for (let index = 0; index < MAX_COMPARISON_COUNT; index++) {
		const markup = await page.evaluate(readMarkupAfterTransitions)
		if (markup === previousMarkup) return
		previousMarkup = markup
		await waitForFrames(page, FRAMES_PER_COMPARISON)
	}
}
