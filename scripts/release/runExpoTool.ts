import { execFileSync } from 'node:child_process'
import path from 'node:path'

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..')

const OFFLINE_ENVIRONMENT = {
	CI: '1',
	EXPO_NO_TELEMETRY: '1',
	EXPO_OFFLINE: '1',
	EXPO_UNSTABLE_HEADLESS: '1'
}

/** Runs an executable of the `expo` package in `directory` and returns its standard output. */
export function runExpoTool(
	tool: 'cli' | 'autolinking',
	toolArguments: string[],
	directory = PROJECT_DIRECTORY
): string {
	const toolPath = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin', tool)
	return execFileSync(process.execPath, [toolPath, ...toolArguments], {
		cwd: directory,
		env: { ...process.env, ...OFFLINE_ENVIRONMENT },
		encoding: 'utf8'
	})
}
