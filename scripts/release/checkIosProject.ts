import { readFileSync } from 'node:fs'
import path from 'node:path'

import { listAppleModuleClasses } from './autolinking'
import { checkMembers, checkValue, type CheckResult } from './checkResult'

const EXPECTED_USAGE_KEYS = [
	'NSCameraUsageDescription',
	'NSMicrophoneUsageDescription',
	'NSPhotoLibraryAddUsageDescription',
	// Never requested. App Store Connect requires it because the libraries link the Photos read API.
	'NSPhotoLibraryUsageDescription',
	// Lets the development build find Metro. `RELEASE_BUILD_PHASE` removes it from a release.
	'NSLocalNetworkUsageDescription'
]
const RELEASE_BUILD_PHASE = 'Strip Local Network Keys for Release'
const LOCAL_MODULE_CLASSES = ['BackupExclusionModule', 'StoreBillingModule']
const ACCESS_KEY_PATTERN = /\w+UsageDescription|UIBackgroundModes|UIFileSharingEnabled/g
/** The start of the generic purpose strings that config plugins add by default. */
const DEFAULT_PURPOSE_PATTERN = /Allow \$\(PRODUCT_NAME\)[^<]*/g

export function checkIosProject(projectDirectory: string): CheckResult[] {
	const readFile = (file: string) => readFileSync(path.join(projectDirectory, 'ios', file), 'utf8')
	const infoPlist = readFile('Underdraw/Info.plist')
	const xcodeProject = readFile('Underdraw.xcodeproj/project.pbxproj')
	const linkedClasses = listAppleModuleClasses().filter(name => LOCAL_MODULE_CLASSES.includes(name))

	return [
		checkMembers('ios permissions', infoPlist.match(ACCESS_KEY_PATTERN) ?? [], EXPECTED_USAGE_KEYS),
		checkMembers('ios default purpose strings', infoPlist.match(DEFAULT_PURPOSE_PATTERN) ?? [], []),
		checkValue('ios release drops local network', xcodeProject.includes(RELEASE_BUILD_PHASE), true),
		checkMembers('ios local modules', linkedClasses, LOCAL_MODULE_CLASSES)
	]
}
