import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

import { z } from 'zod'

import { checkMembers, checkSize, checkValue, type CheckResult } from './checkResult'
import { runExpoTool } from './runExpoTool'

const MAX_BYTECODE_MEGABYTES = 6.5
const MAX_ASSET_MEGABYTES = 10

const platformFilesSchema = z.object({
	bundle: z.string().endsWith('.hbc'),
	assets: z.array(z.object({ path: z.string() }))
})
const metadataSchema = z.object({
	fileMetadata: z.object({ ios: platformFilesSchema, android: platformFilesSchema })
})
/** A source's path starts at the project directory, such as `/app/App.tsx`. */
const sourceMapSchema = z.object({ sources: z.array(z.string()) })

/** Exports the production bundles to `outputDirectory` and checks their contents and sizes. */
export function checkBundles(outputDirectory: string): CheckResult[] {
	runExpoTool('cli', ['export', '--source-maps', '--output-dir', outputDirectory])

	const getByteCount = (file: string) => statSync(path.join(outputDirectory, file)).size
	const readJson = (file: string): unknown =>
		JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'))

	const { fileMetadata } = metadataSchema.parse(readJson('metadata.json'))
	return Object.entries(fileMetadata).flatMap(([platform, { bundle, assets }]) => {
		const { sources } = sourceMapSchema.parse(readJson(`${bundle}.map`))
		const developmentSources = sources.filter(source => source.startsWith('/dev/'))
		const assetFiles = [...new Set(assets.map(asset => asset.path))]
		const assetByteCount = assetFiles.reduce((sum, file) => sum + getByteCount(file), 0)
		return [
			// Fails if the path format changes, which would make the next check pass for any bundle.
			checkValue(`${platform} bundle has index.tsx`, sources.includes('/index.tsx'), true),
			checkMembers(`${platform} modules from dev/`, developmentSources, []),
			checkSize(`${platform} bytecode`, getByteCount(bundle), MAX_BYTECODE_MEGABYTES),
			checkSize(`${platform} assets`, assetByteCount, MAX_ASSET_MEGABYTES)
		]
	})
}
