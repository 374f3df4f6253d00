import { Button } from '../../core/components/Button'
import { ConfirmSheet } from '../../core/components/ConfirmSheet'
import { Sheet } from '../../core/components/Sheet'
import { commonText } from '../../core/i18n/commonText'
import { formatDate } from '../../core/i18n/formatDate'
import { homeText } from '../../core/i18n/homeText'
import type { HomeModel, HomeSheet } from './HomeModel'
import { RenameSheet } from './RenameSheet'

export function HomeSheets({ sheet, model }: { sheet: HomeSheet; model: HomeModel }) {
	switch (sheet.kind) {
		case 'menu': {
			const { draft } = sheet
			return (
				<Sheet title={draft.name} hint={formatDate(draft.updatedAt)} onClose={model.closeSheet}>
					<Button
						variant="neutral"
						icon="pencil-outline"
						label={homeText.rename.action}
						onPress={() => model.openSheet({ kind: 'rename', draft })}
					/>
					<Button
						variant="danger"
						icon="trash-can-outline"
						label={commonText.delete}
						onPress={() => model.openSheet({ kind: 'delete', id: draft.id, name: draft.name })}
					/>
				</Sheet>
			)
		}
		case 'rename':
			return (
				<RenameSheet
					initialName={sheet.draft.name}
					onSave={name => model.renameDraft(sheet.draft, name)}
					onCancel={model.closeSheet}
				/>
			)
		case 'delete':
			return (
				<ConfirmSheet
					title={homeText.confirmDelete.title(sheet.name)}
					message={homeText.confirmDelete.message}
					action={commonText.delete}
					onConfirm={() => model.deleteDraft(sheet.id)}
					onCancel={model.closeSheet}
				/>
			)
		case 'discard':
		case 'revert': {
			const text = sheet.kind === 'discard' ? homeText.confirmDiscard : homeText.confirmRevert
			return (
				<ConfirmSheet
					title={text.title}
					message={text.message(sheet.name)}
					action={text.action}
					onConfirm={() => {
						model.closeSheet()
						sheet.onConfirm()
					}}
					onCancel={model.closeSheet}
				/>
			)
		}
	}
}
