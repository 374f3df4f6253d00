import { useMemo, useState, type ReactNode } from 'react'

import { cameraText } from '../../i18n/cameraText'
import { commonText } from '../../i18n/commonText'
import { useStores } from '../../store/StoresContext'
import { useSnapshot } from '../../store/useSnapshot'
import { Button } from '../Button'
import { CameraMessage } from './CameraMessage'
import { CameraPermissionMessage } from './CameraPermissionMessage'
import { CameraStatusContext, type CameraStatus } from './CameraStatusContext'

type Props = {
	onClose: () => void
	/** An action that needs no camera, shown over the explanation. */
	alternative?: ReactNode
	children: ReactNode
}

/**
 * Renders `children`, which contain a `CameraPreview`, while the camera is usable. Otherwise it
 * explains the missing permission or the failed start.
 */
export function CameraGate({ onClose, alternative, children }: Props) {
	const permission = useSnapshot(useStores().permissions).camera
	const [status, setStatus] = useState<CameraStatus>('starting')
	const context = useMemo(() => ({ status, setStatus }), [status])

	if (permission === null) return null
	if (permission === 'granted' && status !== 'failed') {
		return <CameraStatusContext value={context}>{children}</CameraStatusContext>
	}
	return (
		<>
			{permission === 'granted' ? (
				<CameraMessage
					illustration="camera"
					title={cameraText.failedTitle}
					message={cameraText.failedMessage}
					actions={<Button label={commonText.tryAgain} onPress={() => setStatus('starting')} />}
					onClose={onClose}
				/>
			) : (
				<CameraPermissionMessage status={permission} onClose={onClose} />
			)}
			{alternative}
		</>
	)
}
