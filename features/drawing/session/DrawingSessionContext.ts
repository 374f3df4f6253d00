import { createContext } from 'react'

import { useRequiredContext } from '../../../core/hooks/useRequiredContext'
import type { DrawingSession } from './DrawingSession'

export const DrawingSessionContext = createContext<DrawingSession | null>(null)

export function useDrawingSession(): DrawingSession {
	return useRequiredContext(DrawingSessionContext, 'DrawingSessionContext')
}
