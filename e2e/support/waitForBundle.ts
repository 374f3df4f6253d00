import { request } from '@playwright/test'

import { BASE_URL, BUNDLE_TIMEOUT_MS } from './baseConfig'

/** The global setup: builds the web bundle, so that no test's timeout includes the first build. */
export default async function waitForBundle(): Promise<void> {
	const client = await request.newContext({ baseURL: BASE_URL, timeout: BUNDLE_TIMEOUT_MS })
	const html = await (await client.get('/')).text()
	const bundleUrl = /src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1]
	if (!bundleUrl) throw new Error(`The page at ${BASE_URL} has no bundle script:\n${html}`)
	const response = await client.get(bundleUrl)
	if (!response.ok()) throw new Error(`Cannot build the web bundle:\n${await response.text()}`)
	await client.dispose()
}
