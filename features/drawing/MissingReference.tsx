import { Button } from '../../core/components/Button'
import { EmptyState } from '../../core/components/EmptyState'
import { drawingText } from '../../core/i18n/drawingText'
import { useGoBack } from '../../core/navigation/useGoBack'

export function MissingReference() {
	const goBack = useGoBack()
	const { title, message, action } = drawingText.missing
	return (
		<EmptyState illustration="error" title={title} message={message}>
			<Button label={action} onPress={goBack} />
		</EmptyState>
	)
}
