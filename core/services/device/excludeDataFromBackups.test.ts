import { Paths } from '../../../dev/jest/native/expoFileSystem.mock'
import { setPlatform } from '../../../dev/jest/native/platform'
import { loadBackupExclusionModule } from '../../../modules/backup-exclusion'
import { excludeDataFromBackups } from './excludeDataFromBackups'

jest.mock('../../../modules/backup-exclusion')

test('iOS excludes the document and MMKV directories', async () => {
	setPlatform('ios')
	const excludeDirectory = jest.fn()
	loadBackupExclusionModule.mockReturnValue({ excludeDirectory })

	await excludeDataFromBackups()

	expect(excludeDirectory.mock.calls.flat()).toEqual([
		Paths.document.uri,
		`${Paths.document.uri}mmkv/`
	])
})

test('Android launches without the module', async () => {
	setPlatform('android')
	loadBackupExclusionModule.mockReturnValue(null)

	await expect(excludeDataFromBackups()).resolves.toBeUndefined()
})
