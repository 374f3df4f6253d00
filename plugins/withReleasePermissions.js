const withAndroidSourceFile = require('./withAndroidSourceFile')

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
</manifest>
`

/**
 * Removes the permissions that only the development build uses. `android.blockedPermissions`
 * applies to every build type, so it would disconnect the development build from Metro.
 */
module.exports = function withReleasePermissions(config) {
	return withAndroidSourceFile(config, 'release/AndroidManifest.xml', RELEASE_MANIFEST)
}
