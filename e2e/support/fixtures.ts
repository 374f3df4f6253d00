import { test as baseTest, expect } from '@playwright/test'

import { AppDriver } from './AppDriver'
import { PageErrorLog } from './PageErrorLog'
import { StorageDriver } from './StorageDriver'
import { TouchDriver } from './TouchDriver'

export type AppFixtures = {
	app: AppDriver
	storage: StorageDriver
	touch: TouchDriver
	pageErrors: PageErrorLog
}

export const test = baseTest.extend<AppFixtures>({
	app: ({ page }, provide) => provide(new AppDriver(page)),
	storage: ({ page }, provide) => provide(new StorageDriver(page)),
	touch: async ({ page, context }, provide) =>
		provide(new TouchDriver(page, await context.newCDPSession(page))),
	pageErrors: [
		async ({ page }, provide) => {
			const pageErrors = new PageErrorLog(page)
			await provide(pageErrors)
			expect(pageErrors.listUnexpectedErrors(), 'errors reported by the page').toEqual([])
		},
		{ auto: true }
	]
})

export { expect }
