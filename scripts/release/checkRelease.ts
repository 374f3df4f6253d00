import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { checkAndroidProject } from './checkAndroidProject'
import { checkBundles } from './checkBundles'
import { checkIosProject } from './checkIosProject'
import type { CheckResult } from './checkResult'
import { PROJECT_DIRECTORY, runExpoTool } from './runExpoTool'

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins']

/** Runs on a copy in `outputDirectory`, because prebuild edits the project that it runs in. */
function generateNativeProjects(outputDirectory: string): void {
	for (const name of PREBUILD_INPUTS) {
		cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
			recursive: true
		})
	}
	const modulesDirectory = path.join(PROJECT_DIRECTORY, 'node_modules')
	symlinkSync(modulesDirectory, path.join(outputDirectory, 'node_modules'), 'junction')
	runExpoTool('cli', ['prebuild', '--no-install'], outputDirectory)
}

function reportResults(results: CheckResult[]): void {
	for (const { name, passed, detail } of results) {
		console.log(`${passed ? 'pass' : 'FAIL'}  ${name}: ${detail}`)
		if (!passed) process.exitCode = 1
	}
}

async function checkRelease(): Promise<void> {
	const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'underdraw-release-'))
	try {
		const nativeDirectory = path.join(temporaryDirectory, 'native')
		generateNativeProjects(nativeDirectory)
		reportResults(checkIosProject(nativeDirectory))
		reportResults(await checkAndroidProject(nativeDirectory))
		reportResults(checkBundles(path.join(temporaryDirectory, 'bundles')))
	} finally {
		rmSync(temporaryDirectory, { recursive: true, force: true })
	}
}

void checkRelease()
