import { useEffect, useState } from 'react'

import { CameraGate } from '../../core/components/camera/CameraGate'
import { Screen } from '../../core/components/Screen'
import { dismissToast, showToast } from '../../core/components/toast/showToast'
import { drawingText } from '../../core/i18n/drawingText'
import type { ScreenProps } from '../../core/navigation/routes'
import { useGoBack } from '../../core/navigation/useGoBack'
import { useServices } from '../../core/services/ServicesContext'
import { useStores } from '../../core/store/StoresContext'
import { useSnapshot } from '../../core/store/useSnapshot'
import { MissingReference } from './MissingReference'
import { createDrawingSession, type DrawingSession } from './session/DrawingSession'
import { DrawingSessionContext } from './session/DrawingSessionContext'
import { Workspace } from './Workspace'

function SessionContent({ session }: { session: DrawingSession }) {
	const goBack = useGoBack()
	const { status } = useSnapshot(session.overlayImage)

	useEffect(() => session.startSession(), [session])
	// This toast's Undo needs an anchor photo that the end of the session deletes.
	useEffect(() => () => dismissToast(drawingText.recovery.saved), [])

	if (status === 'failed') return <MissingReference />
	return (
		<DrawingSessionContext value={session}>
			<CameraGate onClose={goBack}>
				<Workspace />
			</CameraGate>
		</DrawingSessionContext>
	)
}

export function DrawingScreen({ navigation, route }: ScreenProps<'Drawing'>) {
	const services = useServices()
	const stores = useStores()
	const [session] = useState(() => {
		const openQueue = () => navigation.navigate('CaptureQueue')
		return createDrawingSession(
			{ services, stores, showNotice: showToast, openQueue },
			route.params
		)
	})
	return <Screen>{session ? <SessionContent session={session} /> : <MissingReference />}</Screen>
}
