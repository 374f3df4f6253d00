const VIEWPORTS = [
	{ width: 390, height: 844 },
	{ width: 320, height: 568 },
	{ width: 820, height: 1180 }
]
const COLOR_SCHEMES = ['light', 'dark'] as const

export const VARIANTS = VIEWPORTS.flatMap(viewport =>
	COLOR_SCHEMES.map(colorScheme => ({
		name: `${viewport.width}x${viewport.height}-${colorScheme}`,
		viewport,
		colorScheme
	}))
)

/** Passed to the Playwright run as JSON in the `SCREENSHOT_OPTIONS` environment variable. */
export type ScreenshotOptions = {
	outputDirectory: string
	variants: typeof VARIANTS
	deviceScaleFactor: number
}
