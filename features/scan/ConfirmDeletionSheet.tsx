import { Button } from '../../core/components/Button'
import { DoubleTapBlocker } from '../../core/components/DoubleTapBlocker'
import { Sheet } from '../../core/components/Sheet'
import { commonText } from '../../core/i18n/commonText'

type Props = {
	text: { title: string; message: string; action: string }
	onConfirm: () => void
	onCancel: () => void
}

/** Asks before an unsaved scan is deleted. Unlike `ConfirmSheet`, it calls only one callback. */
export function ConfirmDeletionSheet({ text, onConfirm, onCancel }: Props) {
	return (
		<Sheet title={text.title} hint={text.message} onClose={onCancel}>
			<Button variant="danger" label={text.action} onPress={onConfirm} />
			<Button variant="neutral" label={commonText.cancel} onPress={onCancel} />
			{/* While the sheet opens, its buttons pass over the control that opened it. */}
			<DoubleTapBlocker />
		</Sheet>
	)
}
