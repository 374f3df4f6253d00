import { existsSync } from 'node:fs'
import path from 'node:path'

import type { PlaywrightTestConfig } from '@playwright/test'

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']
const REPOSITORY_ROOT = path.resolve(__dirname, '../..')
const PORT = Number(process.env.E2E_PORT ?? 8081)
const DISABLED_CHROMIUM_FEATURES = [
	// The address bar's popup takes a third of the CPU time of each test's page load.
	'WebUIOmniboxPopup',
	'WebUIOmniboxAimPopup',
	// This list replaces Playwright's, so it repeats the entries that affect requests and input.
	'AimEnabled',
	'AvoidUnnecessaryBeforeUnloadCheckSync',
	'DestroyProfileOnBrowserClose',
	'LensOverlay',
	'MediaRouter',
	'NetworkTimeServiceQuerying',
	'OptimizationHints',
	'PaintHolding'
]

export const BASE_URL = `http://localhost:${PORT}`
/** A cold Metro build takes several minutes on two cores. */
export const BUNDLE_TIMEOUT_MS = 900_000

function findChromium(): string {
	const directories: string[] = (process.env.PATH ?? '').split(path.delimiter)
	const candidates = CHROMIUM_NAMES.flatMap(name =>
		directories.map(directory => path.join(directory, name))
	)
	const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
	if (!executablePath) {
		throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`)
	}
	return executablePath
}

/** What the browser tests, the benchmarks and the screenshot run have in common. */
export const baseConfig: PlaywrightTestConfig = {
	globalSetup: require.resolve('./waitForBundle'),
	outputDir: path.join(REPOSITORY_ROOT, 'test-results'),
	reporter: 'list',
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	retries: 0,
	timeout: 180_000,
	expect: { timeout: 30_000 },
	use: {
		baseURL: BASE_URL,
		viewport: { width: 390, height: 844 },
		hasTouch: true,
		locale: 'en-US',
		timezoneId: 'UTC',
		permissions: ['screen-wake-lock'],
		actionTimeout: 45_000,
		screenshot: 'only-on-failure',
		launchOptions: {
			executablePath: findChromium(),
			args: [
				'--disable-background-networking',
				`--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`,
				'--no-proxy-server',
				'--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost'
			]
		}
	},
	webServer: {
		command: `npm run dev -- --localhost --port ${PORT}`,
		cwd: REPOSITORY_ROOT,
		url: `${BASE_URL}/status`,
		reuseExistingServer: !process.env.CI,
		timeout: 180_000
	}
}
