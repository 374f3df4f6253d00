import { PillSelector } from '../../core/components/PillSelector'
import { settingsText } from '../../core/i18n/settingsText'
import { useSnapshot } from '../../core/store/useSnapshot'
import { SettingsCard } from './SettingsCard'
import type { SettingsModel } from './SettingsModel'

const text = settingsText.appearance

const OPTIONS = [
	{ value: 'system', label: text.system },
	{ value: 'light', label: text.light },
	{ value: 'dark', label: text.dark }
] as const

export function AppearanceCard({ model }: { model: SettingsModel }) {
	const { appearance } = useSnapshot(model)
	return (
		<SettingsCard icon="palette-outline" title={text.title}>
			<PillSelector
				label={text.title}
				options={OPTIONS}
				value={appearance}
				onChange={value => model.selectAppearance(value)}
			/>
		</SettingsCard>
	)
}
