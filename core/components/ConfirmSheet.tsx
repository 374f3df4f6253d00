import { commonText } from '../i18n/commonText'
import { Button } from './Button'
import { DoubleTapBlocker } from './DoubleTapBlocker'
import { Sheet } from './Sheet'

type Props = {
	title: string
	message: string
	/** The label of the destructive button. */
	action: string
	onConfirm: () => void
	onCancel: () => void
}

/** Asks before a destructive action. The parent unmounts it after either callback. */
export function ConfirmSheet({ title, message, action, onConfirm, onCancel }: Props) {
	return (
		<Sheet title={title} hint={message} onClose={onCancel}>
			<Button variant="danger" label={action} onPress={onConfirm} />
			<Button variant="neutral" label={commonText.cancel} onPress={onCancel} />
			{/* While the sheet opens, its buttons pass over the control that opened it. */}
			<DoubleTapBlocker />
		</Sheet>
	)
}
