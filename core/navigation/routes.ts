import { useNavigation } from '@react-navigation/native'
import type {
	NativeStackNavigationProp,
	NativeStackScreenProps
} from '@react-navigation/native-stack'

export type DrawingSource =
	| { kind: 'reference'; referenceId: string }
	| { kind: 'draft'; draftId: string }
	| { kind: 'openDrawing' }

export type RouteParams = {
	Home: undefined
	ReferencePicker: undefined
	Drawing: DrawingSource
	ScanCapture: undefined
	CornerAdjust: undefined
	ScanFinish: undefined
	CaptureQueue: undefined
	CapturePreview: { captureId: string }
	Settings: undefined
	About: undefined
	Paywall: undefined
	Legal: { documentId: 'terms' | 'privacy' }
}

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
	return useNavigation<NativeStackNavigationProp<RouteParams>>()
}
