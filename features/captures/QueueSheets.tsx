import { Button } from '../../core/components/Button'
import { ConfirmSheet } from '../../core/components/ConfirmSheet'
import { Sheet } from '../../core/components/Sheet'
import { captureText } from '../../core/i18n/captureText'
import { commonText } from '../../core/i18n/commonText'
import { useStores } from '../../core/store/StoresContext'
import type { CaptureQueueModel, QueueSheet } from './CaptureQueueModel'
import { hasFile } from './queueItems'

const { confirmDelete, destinationSheet } = captureText.queue

export function QueueSheets({ sheet, model }: { sheet: QueueSheet; model: CaptureQueueModel }) {
	const { captures } = useStores()
	switch (sheet.kind) {
		case 'destination':
			return (
				<Sheet
					title={destinationSheet.title(sheet.captures.length)}
					hint={destinationSheet.hint(captures.getNextDestination().destinationName)}
					onClose={model.closeSheet}
				>
					<Button
						icon="image-multiple-outline"
						label={destinationSheet.photos}
						onPress={() => model.saveToPhotos(sheet.captures)}
					/>
					<Button
						variant="tinted"
						icon="folder-outline"
						label={destinationSheet.directory}
						onPress={() => model.saveToPickedDirectory(sheet.captures)}
					/>
				</Sheet>
			)
		case 'deleteCapture':
			return (
				<ConfirmSheet
					title={confirmDelete.titles[sheet.capture.kind]}
					message={
						hasFile(sheet.capture) ? confirmDelete.message : confirmDelete.fileMissingMessage
					}
					action={commonText.delete}
					onConfirm={() => model.deleteCapture(sheet.capture.id)}
					onCancel={model.closeSheet}
				/>
			)
		case 'deleteUnreadable':
			return (
				<ConfirmSheet
					title={confirmDelete.entryTitle}
					message={confirmDelete.entryMessage}
					action={commonText.delete}
					onConfirm={() => model.deleteCapture(sheet.id)}
					onCancel={model.closeSheet}
				/>
			)
	}
}
