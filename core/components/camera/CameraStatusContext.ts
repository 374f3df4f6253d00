import { createContext } from 'react'

import { useRequiredContext } from '../../hooks/useRequiredContext'

export type CameraStatus = 'starting' | 'ready' | 'failed'

type CameraStatusState = { status: CameraStatus; setStatus: (status: CameraStatus) => void }

export const CameraStatusContext = createContext<CameraStatusState | null>(null)

export function useCameraStatus(): CameraStatusState {
	return useRequiredContext(CameraStatusContext, 'CameraStatusContext')
}
