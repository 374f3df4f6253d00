const { expo } = require('../app.json')

// Config plugins and icons belong to the native build, which is made from the repository root.
const { name, slug, scheme, version, orientation, userInterfaceStyle, platforms } = expo

module.exports = {
	name,
	slug,
	scheme,
	version,
	orientation,
	userInterfaceStyle,
	platforms: [...platforms, 'web']
}
