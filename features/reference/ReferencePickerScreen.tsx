import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { PillSelector } from '../../core/components/PillSelector'
import { ProgressOverlay } from '../../core/components/ProgressOverlay'
import { Screen } from '../../core/components/Screen'
import { showToast } from '../../core/components/toast/showToast'
import { referenceText } from '../../core/i18n/referenceText'
import type { ScreenProps } from '../../core/navigation/routes'
import { useEntitlementGuard } from '../../core/navigation/useEntitlementGuard'
import { useServices } from '../../core/services/ServicesContext'
import { referenceSchema, type Reference } from '../../core/storage/schemas/reference'
import { useStores } from '../../core/store/StoresContext'
import { useSnapshot } from '../../core/store/useSnapshot'
import { CENTERED_COLUMN, SCREEN_MARGIN } from '../../core/theme/layout'
import { BuiltinTab } from './BuiltinTab'
import { ImportTab } from './ImportTab'
import { ReferencePickerModel } from './ReferencePickerModel'

const SOURCE_OPTIONS = referenceSchema.shape.source.options.map(value => ({
	value,
	label: referenceText.tabs[value]
}))

export function ReferencePickerScreen({ navigation }: ScreenProps<'ReferencePicker'>) {
	const services = useServices()
	const { references } = useStores()
	const runWhenEntitled = useEntitlementGuard()
	const [source, setSource] = useState<Reference['source']>('gallery')

	function openDrawing(reference: Reference) {
		void runWhenEntitled(() =>
			navigation.replace('Drawing', { kind: 'reference', referenceId: reference.id })
		)
	}

	const [model] = useState(
		() =>
			new ReferencePickerModel({
				services,
				references,
				showNotice: showToast,
				onChosen: openDrawing
			})
	)
	const { isImporting } = useSnapshot(model)

	useEffect(() => void model.recoverPendingImage(), [model])

	return (
		<Screen title={referenceText.title}>
			<View style={styles.sources}>
				<PillSelector
					accented
					label={referenceText.source}
					options={SOURCE_OPTIONS}
					value={source}
					onChange={setSource}
				/>
			</View>
			{source === 'builtin' ? (
				<BuiltinTab model={model} />
			) : (
				<ImportTab source={source} model={model} />
			)}
			{isImporting && <ProgressOverlay label={referenceText.importing} />}
		</Screen>
	)
}

const styles = StyleSheet.create({
	sources: { ...CENTERED_COLUMN, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 8 }
})
