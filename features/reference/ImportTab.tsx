import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { AppText } from '../../core/components/AppText'
import { Button } from '../../core/components/Button'
import { ConfirmSheet } from '../../core/components/ConfirmSheet'
import { EmptyState } from '../../core/components/EmptyState'
import { referenceText } from '../../core/i18n/referenceText'
import type { PickerSource } from '../../core/services/imagePicker'
import { useServices } from '../../core/services/ServicesContext'
import type { Reference } from '../../core/storage/schemas/reference'
import { useStores } from '../../core/store/StoresContext'
import { useSnapshot } from '../../core/store/useSnapshot'
import { ReferenceGrid } from './ReferenceGrid'
import { listRecentReferences, type ReferencePickerModel } from './ReferencePickerModel'
import { TILE_PADDING } from './ReferenceTile'

const SOURCE_GRAPHICS = {
	gallery: { illustration: 'gallery', icon: 'image-multiple-outline' },
	file: { illustration: 'files', icon: 'folder-open-outline' },
	camera: { illustration: 'camera', icon: 'camera-outline' }
} as const

type Props = { source: PickerSource; model: ReferencePickerModel }

/** One import action above the recent references. */
export function ImportTab({ source, model }: Props) {
	const { fileStorage } = useServices()
	const { references } = useSnapshot(useStores().references)
	const [removalTarget, setRemovalTarget] = useState<Reference | null>(null)
	const { title, message, action } = referenceText.sources[source]
	const { illustration, icon } = SOURCE_GRAPHICS[source]
	const tiles = listRecentReferences(references.values()).map(reference => ({
		id: reference.id,
		name: reference.name,
		thumbnail: fileStorage.getUri(reference.thumbnailUri),
		onPress: () => model.chooseRecent(reference),
		onRemove: () => setRemovalTarget(reference)
	}))

	const header = (
		<>
			<EmptyState illustration={illustration} title={title} message={message}>
				<Button icon={icon} label={action} onPress={() => model.pickReference(source)} />
			</EmptyState>
			<AppText role="heading" variant="title" style={styles.sectionText}>
				{referenceText.recent}
			</AppText>
			{tiles.length === 0 && (
				<AppText color="textMuted" style={styles.sectionText}>
					{referenceText.noRecent}
				</AppText>
			)}
		</>
	)

	return (
		<>
			<ReferenceGrid tiles={tiles} header={header} />
			{removalTarget && (
				<ConfirmSheet
					title={referenceText.remove.title(removalTarget.name)}
					message={referenceText.remove.message}
					action={referenceText.remove.action}
					onConfirm={() => {
						setRemovalTarget(null)
						model.removeRecent(removalTarget)
					}}
					onCancel={() => setRemovalTarget(null)}
				/>
			)}
		</>
	)
}

const styles = StyleSheet.create({
	sectionText: { paddingHorizontal: TILE_PADDING, paddingVertical: 2 }
})
