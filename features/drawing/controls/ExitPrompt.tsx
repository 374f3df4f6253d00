import { usePreventRemove } from '@react-navigation/native'
import { useEffect } from 'react'

import { Button } from '../../../core/components/Button'
import { Sheet } from '../../../core/components/Sheet'
import { drawingText } from '../../../core/i18n/drawingText'
import { useGoBack } from '../../../core/navigation/useGoBack'
import { useSnapshot } from '../../../core/store/useSnapshot'
import { useDrawingSession } from '../session/DrawingSessionContext'

const { exit: text } = drawingText

/** Intercepts the back gesture, shows the exit model's question, and closes the screen. */
export function ExitPrompt() {
	const session = useDrawingSession()
	const { exit } = session
	const { prompt, isClosed } = useSnapshot(exit)
	const isAligning = useSnapshot(session.alignment).status === 'working'
	const goBack = useGoBack()
	const dismissPrompt = () => exit.dismissPrompt()

	usePreventRemove(!isClosed, () => {
		if (session.view.getSnapshot().isEditingKeyPoints) session.setEditingKeyPoints(false)
		else void exit.requestExit('backGesture')
	})
	useEffect(() => {
		if (isClosed) goBack()
	}, [isClosed, goBack])

	if (prompt === 'savePoint') {
		return (
			<Sheet title={text.saveTitle} hint={text.saveMessage} onClose={dismissPrompt}>
				<Button
					icon="bookmark-plus"
					label={text.save}
					busy={isAligning}
					onPress={() => exit.savePointAndClose()}
				/>
				<Button variant="neutral" label={text.skip} onPress={() => exit.closeDrawing()} />
			</Sheet>
		)
	}
	if (prompt === 'confirmLeave') {
		return (
			<Sheet title={text.leaveTitle} hint={text.leaveMessage} onClose={dismissPrompt}>
				<Button label={text.stay} onPress={dismissPrompt} />
				<Button variant="neutral" label={text.leave} onPress={() => exit.closeDrawing()} />
			</Sheet>
		)
	}
	return null
}
