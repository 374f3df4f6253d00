import { useSnapshot } from '../../core/store/useSnapshot'
import type { FakeSettings, FakeSettingsStore } from '../FakeSettingsStore'

/** Returns a function that gives a control the `value` and `onChange` props of one setting. */
export function useSettingBinder(settings: FakeSettingsStore) {
	const snapshot = useSnapshot(settings)
	return <Name extends keyof FakeSettings>(name: Name) => ({
		value: snapshot[name],
		onChange: (value: FakeSettings[Name]) => settings.updateSettings({ [name]: value })
	})
}
