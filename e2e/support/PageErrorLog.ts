import type { Page } from '@playwright/test'

/** The empty host name is that of `blob:` and `data:` URLs. */
const LOCAL_HOST_NAMES = ['', 'localhost', '127.0.0.1', '[::1]']

/** Collects uncaught exceptions, console errors and requests to a non-loopback host. */
export class PageErrorLog {
	private readonly messages: string[] = []
	private readonly allowedPatterns: RegExp[] = []

	constructor(page: Page) {
		page.on('pageerror', error => this.messages.push(`Uncaught ${error.stack || error.message}`))
		page.on('console', message => {
			if (message.type() === 'error') this.messages.push(`console.error: ${message.text()}`)
		})
		page.on('request', request => this.checkHost(request.url()))
		page.on('websocket', socket => this.checkHost(socket.url()))
	}

	/** Keeps errors that match `pattern` from failing the test. */
	allowError(pattern: RegExp): void {
		this.allowedPatterns.push(pattern)
	}

	listUnexpectedErrors(): string[] {
		return this.messages.filter(
			message => !this.allowedPatterns.some(pattern => pattern.test(message))
		)
	}

	private checkHost(url: string): void {
		if (!LOCAL_HOST_NAMES.includes(new URL(url).hostname)) this.messages.push(`Request to ${url}`)
	}
}
