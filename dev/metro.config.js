const fs = require('node:fs')
const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

// These libraries refer to Node modules, so importing them would break the phone bundles.
// public/index.html loads them with script tags.
const BROWSER_LIBRARY_FILES = new Map([
	['/canvaskit.js', require.resolve('canvaskit-wasm/bin/full/canvaskit.js')],
	['/canvaskit.wasm', require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm')],
	['/exifr.js', require.resolve('exifr/dist/lite.umd.js')]
])

const repositoryRoot = path.dirname(require.resolve('../package.json'))
const config = getDefaultConfig(path.join(repositoryRoot, 'dev'))

config.watchFolders = [repositoryRoot]

config.server.enhanceMiddleware = metroMiddleware => (request, response, next) => {
	const filePath = BROWSER_LIBRARY_FILES.get(request.url)
	if (!filePath) return metroMiddleware(request, response, next)
	const contentType = filePath.endsWith('.wasm') ? 'application/wasm' : 'text/javascript'
	response.setHeader('Content-Type', contentType)
	fs.createReadStream(filePath).pipe(response)
}

module.exports = config
