import { existsSync } from 'node:fs'
import path from 'node:path'

import { AndroidConfig, XML } from 'expo/config-plugins'
import { z } from 'zod'

import { listAndroidLibraryDirectories } from './autolinking'
import { checkMembers, checkValue, type CheckResult } from './checkResult'

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest

const EXPECTED_PERMISSIONS = [
	'android.permission.CAMERA',
	'android.permission.RECORD_AUDIO',
	'android.permission.VIBRATE',
	// Requested only below Android 11, to save to the photo library.
	'android.permission.WRITE_EXTERNAL_STORAGE'
]
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']

const permissionSchema = z.object({
	$: z.object({ 'android:name': z.string(), 'tools:node': z.string().optional() })
})
// The XML parser represents an element with no attributes or children as a string.
const manifestSchema = z.object({
	manifest: z.union([
		z.string(),
		z.object({ 'uses-permission': permissionSchema.array().default([]) })
	])
})
const ruleSectionSchema = z.tuple([
	z.object({
		exclude: z.array(z.object({ $: z.object({ domain: z.string(), path: z.literal('.') }) }))
	})
])
const extractionRulesSchema = z.object({
	'data-extraction-rules': z.object({
		'cloud-backup': ruleSectionSchema,
		'device-transfer': ruleSectionSchema
	})
})

async function readPermissions(manifestPath: string) {
	const { manifest } = manifestSchema.parse(await XML.readXMLAsync({ path: manifestPath }))
	return typeof manifest === 'string' ? [] : manifest['uses-permission'].map(element => element.$)
}

/** Follows Gradle's merge. Manifests of Maven dependencies are not available without a build. */
async function listReleasePermissions(sourceDirectory: string): Promise<string[]> {
	const manifestPaths = [
		path.join(sourceDirectory, 'release'),
		path.join(sourceDirectory, 'main'),
		...listAndroidLibraryDirectories().map(directory => path.join(directory, 'src/main'))
	]
		.map(directory => path.join(directory, 'AndroidManifest.xml'))
		.filter(existsSync)

	const permissions = (await Promise.all(manifestPaths.map(readPermissions))).flat()
	const removedNames = permissions
		.filter(permission => permission['tools:node'] === 'remove')
		.map(permission => permission['android:name'])
	return permissions
		.map(permission => permission['android:name'])
		.filter(name => !removedNames.includes(name))
}

async function checkBackupSettings(mainDirectory: string): Promise<CheckResult[]> {
	const manifest = await readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'))
	const attributes = getMainApplicationOrThrow(manifest).$
	const rulesPath = path.join(mainDirectory, 'res/xml/data_extraction_rules.xml')
	const rules = extractionRulesSchema.parse(await XML.readXMLAsync({ path: rulesPath }))

	return [
		checkValue('android allowBackup', attributes['android:allowBackup'], 'false'),
		checkValue(
			'android dataExtractionRules',
			attributes['android:dataExtractionRules'],
			'@xml/data_extraction_rules'
		),
		...Object.entries(rules['data-extraction-rules']).map(([section, [{ exclude }]]) => {
			const domains = exclude.map(element => element.$.domain)
			return checkMembers(`android ${section} exclusions`, domains, BACKUP_DOMAINS)
		})
	]
}

export async function checkAndroidProject(projectDirectory: string): Promise<CheckResult[]> {
	const sourceDirectory = path.join(projectDirectory, 'android/app/src')
	const permissions = await listReleasePermissions(sourceDirectory)
	return [
		checkMembers('android permissions', permissions, EXPECTED_PERMISSIONS),
		...(await checkBackupSettings(path.join(sourceDirectory, 'main')))
	]
}
