import { commonText } from '../i18n/commonText'
import { Button } from './Button'
import { Sheet } from './Sheet'

type Props = {
	title: string
	message: string
	confirmLabel: string
	onConfirm: () => void
	/** Called on cancellation, and before `onConfirm`. */
	onClose: () => void
}

/** Asks before a destructive action. */
export function ConfirmSheet({ title, message, confirmLabel, onConfirm, onClose }: Props) {
	function handleConfirm() {
		onClose()
		onConfirm()
	}

	return (
		<Sheet title={title} hint={message} onClose={onClose}>
			<Button variant="danger" label={confirmLabel} onPress={handleConfirm} />
			<Button variant="neutral" label={commonText.cancel} onPress={onClose} />
		</Sheet>
	)
}
