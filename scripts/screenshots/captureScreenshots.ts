import { spawnSync } from 'node:child_process'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { VARIANTS, type ScreenshotOptions } from './variants'

const VARIANT_NAMES = VARIANTS.map(variant => variant.name)
const USAGE = `Usage: npm run screenshots -- <output_directory> [--grep <pattern>] [--project <name>]... [--scale <factor>]
Projects: ${VARIANT_NAMES.join(', ')}`

const { values, positionals } = parseArgs({
	allowPositionals: true,
	options: {
		grep: { type: 'string', default: '.' },
		project: { type: 'string', multiple: true, default: VARIANT_NAMES },
		scale: { type: 'string', default: '1' }
	}
})

const deviceScaleFactor = Number(values.scale)
const hasValidProjects = values.project.every(name => VARIANT_NAMES.includes(name))
if (positionals.length !== 1 || !hasValidProjects || !(deviceScaleFactor > 0)) {
	console.error(USAGE)
	process.exit(2)
}

const options: ScreenshotOptions = {
	outputDirectory: path.resolve(positionals[0]),
	variants: VARIANTS.filter(variant => values.project.includes(variant.name)),
	deviceScaleFactor
}
const { status } = spawnSync(
	process.execPath,
	[require.resolve('@playwright/test/cli'), 'test', '--config', __dirname, '--grep', values.grep],
	{ stdio: 'inherit', env: { ...process.env, SCREENSHOT_OPTIONS: JSON.stringify(options) } }
)
process.exit(status ?? 1)
