// These packages publish untranspiled source.
const TRANSPILED_PACKAGES = [
	'(jest-)?react-native',
	'@react-native',
	'expo',
	'@expo',
	'@react-navigation',
	'standard-navigation',
	'@shopify',
	'@gorhom',
	'@miblanchard',
	'sonner-native'
]

module.exports = {
	preset: 'jest-expo',
	// Loads CanvasKit, so tests assert pixels that real Skia rendered.
	testEnvironment: '@shopify/react-native-skia/jestEnv.js',
	resolver: 'react-native-worklets/jest/resolver',
	setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
	setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.ts'],
	moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
	transformIgnorePatterns: [
		`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
		'/node_modules/react-native-reanimated/plugin/',
		'/node_modules/@react-native/babel-preset/'
	],
	testMatch: ['**/*.test.ts?(x)'],
	testTimeout: 60_000
}
