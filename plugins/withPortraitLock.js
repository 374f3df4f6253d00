const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins')

/** Expo's `portrait` includes upside down, where expo-camera crops photos to the wrong aspect. */
function withUprightOnly(config) {
	return withInfoPlist(config, modConfig => {
		const orientations = ['UIInterfaceOrientationPortrait']
		modConfig.modResults.UISupportedInterfaceOrientations = orientations
		modConfig.modResults['UISupportedInterfaceOrientations~ipad'] = orientations
		return modConfig
	})
}

/** Android 16 ignores the lock on tablets without this property, which ends at target API 37. */
function withLargeScreenLock(config) {
	return withAndroidManifest(config, modConfig => {
		const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults)
		const name = 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY'
		activity.property = [{ $: { 'android:name': name, 'android:value': 'true' } }]
		return modConfig
	})
}

/** A rotation of the interface would move the reference off the drawing. */
module.exports = function withPortraitLock(config) {
	return withLargeScreenLock(withUprightOnly(config))
}
