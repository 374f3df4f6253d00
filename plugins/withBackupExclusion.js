const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

const withAndroidSourceFile = require('./withAndroidSourceFile')

// Excluding `root` does not cover the other domains.
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
	.map(domain => `    <exclude domain="${domain}" path="." />`)
	.join('\n')

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`

/** From Android 12, `allowBackup="false"` no longer stops a device-to-device transfer. */
module.exports = function withBackupExclusion(config) {
	const configWithRules = withAndroidSourceFile(
		config,
		'main/res/xml/data_extraction_rules.xml',
		EXTRACTION_RULES
	)
	return withAndroidManifest(configWithRules, modConfig => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
		application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules'
		return modConfig
	})
}
