import { z } from 'zod'

import { runExpoTool } from './runExpoTool'

const projectSchema = z.object({ sourceDir: z.string() })
const appleModulesSchema = z.object({
	modules: z.array(z.object({ modules: z.array(z.object({ class: z.string() })) }))
})
const androidModulesSchema = z.object({
	modules: z.array(z.object({ projects: z.array(projectSchema).default([]) }))
})
const reactNativeConfigSchema = z.object({
	dependencies: z.record(z.string(), z.object({ platforms: z.object({ android: projectSchema }) }))
})

function runAutolinking(command: string, platform: 'apple' | 'android'): unknown {
	return JSON.parse(runExpoTool('autolinking', [command, '--platform', platform, '--json']))
}

export function listAppleModuleClasses(): string[] {
	const { modules: packages } = appleModulesSchema.parse(runAutolinking('resolve', 'apple'))
	return packages.flatMap(({ modules }) => modules.map(module => module.class))
}

/** Returns the Gradle project directory of each linked Expo module and React Native library. */
export function listAndroidLibraryDirectories(): string[] {
	const { modules } = androidModulesSchema.parse(runAutolinking('resolve', 'android'))
	const config = reactNativeConfigSchema.parse(runAutolinking('react-native-config', 'android'))
	return [
		...modules.flatMap(module => module.projects),
		...Object.values(config.dependencies).map(library => library.platforms.android)
	].map(project => project.sourceDir)
}
