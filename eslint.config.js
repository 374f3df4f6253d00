const { readdirSync } = require('node:fs')
const path = require('node:path')

const expoConfig = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')

const REPOSITORY_ROOT = path.dirname(require.resolve('./package.json'))
const FEATURES = readdirSync(path.join(REPOSITORY_ROOT, 'features'))
const PRODUCTION_FILES = ['index.tsx', '{app,core,features,modules}/**/*.{ts,tsx}']
const TEST_FILES = ['**/*.test.{ts,tsx}']

const layerZones = [
	{ target: './core', from: ['./app', './features'], message: 'core is the bottom layer.' },
	{ target: './features', from: './app', message: 'Imports point from app to features.' },
	...FEATURES.map(feature => ({
		target: `./features/${feature}`,
		from: './features',
		except: [`./${feature}`],
		message: 'Features do not import each other. Move the shared code to core.'
	}))
]

const productionZones = [
	...layerZones,
	{
		target: ['./index.tsx', './app', './core', './features', './modules'],
		from: ['./dev', './e2e', './bench', './scripts'],
		message: 'Production code does not import development code.'
	},
	{
		target: ['./app', './features', './modules', './core/!(services)/**', './core/services/*.*'],
		from: './core/services/device',
		message: 'Only the entry points import device services. Use the injected Services.'
	}
]

module.exports = defineConfig([
	globalIgnores(['dist', 'ios', 'android', '**/.expo', 'test-results', 'playwright-report']),
	expoConfig,
	{
		rules: {
			// TypeScript checks these, and they parse every imported package.
			'import/namespace': 'off',
			'import/no-named-as-default': 'off',
			'import/no-named-as-default-member': 'off',
			'import/default': 'off',
			'no-nested-ternary': 'error'
		}
	},
	{
		files: ['**/*.{ts,tsx}'],
		ignores: [...TEST_FILES, '**/*.spec.ts'],
		rules: {
			'@typescript-eslint/no-explicit-any': 'error',
			'@typescript-eslint/no-non-null-assertion': 'error'
		}
	},
	{
		files: TEST_FILES,
		rules: { 'import/no-restricted-paths': ['error', { zones: layerZones }] }
	},
	{
		files: PRODUCTION_FILES,
		ignores: TEST_FILES,
		rules: {
			'import/no-restricted-paths': ['error', { zones: productionZones }],
			'no-restricted-globals': [
				'error',
				...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
					name,
					message: 'The app makes no network calls.'
				})),
				...['window', 'document', 'localStorage', '__DEV__'].map(name => ({
					name,
					message: 'Browser and development code belongs in dev/.'
				}))
			]
		}
	}
])
