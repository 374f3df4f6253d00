import { useKeepAwake } from 'expo-keep-awake'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'

import { DoubleTapBlocker } from '../../core/components/DoubleTapBlocker'
import { useLayoutSize } from '../../core/hooks/useLayoutSize'
import { useSnapshot } from '../../core/store/useSnapshot'
import { ExitPrompt } from './controls/ExitPrompt'
import { FloatingActions } from './controls/FloatingActions'
import { SideRail } from './controls/SideRail'
import { SupportTip } from './controls/SupportTip'
import { TopBar } from './controls/TopBar'
import { KeyPointBar } from './keyPoints/KeyPointBar'
import { ToolPanel } from './panel/ToolPanel'
import { ResumeCard } from './resume/ResumeCard'
import { useDrawingSession } from './session/DrawingSessionContext'
import { LiveValuesProvider } from './stage/LiveValues'
import { Stage } from './stage/Stage'

/** Key Points and Resume replace only these controls, so that the camera stays mounted. */
function BottomControls() {
	const { view, resume } = useDrawingSession()
	const { isEditingKeyPoints } = useSnapshot(view)
	const { step } = useSnapshot(resume)
	const mode = isEditingKeyPoints ? 'keyPoints' : step
	return (
		<>
			{(mode === 'align' || mode === 'refine') && <ResumeCard />}
			{mode === 'keyPoints' && <KeyPointBar />}
			{mode === 'finished' && <FloatingActions />}
			{mode === 'finished' && <ToolPanel />}
			{/* Unlock replaces Done, and Start drawing replaces Aligned, in the same position. */}
			<View style={styles.bottomRow}>
				<DoubleTapBlocker key={mode} />
			</View>
		</>
	)
}

/** The full-bleed stage and the controls that float over it. */
export function Workspace() {
	const { recorder } = useDrawingSession()
	const [stageSize, handleLayout] = useLayoutSize()

	// Tracing involves no touches, so the screen would otherwise sleep.
	useKeepAwake(undefined, { suppressDeactivateWarnings: true })
	useEffect(() => () => void recorder.stopRecording('left'), [recorder])

	return (
		<View onLayout={handleLayout} style={styles.workspace}>
			{stageSize && (
				<LiveValuesProvider stageSize={stageSize}>
					<Stage />
					<TopBar />
					<View style={styles.railArea}>
						<SideRail />
					</View>
					<BottomControls />
				</LiveValuesProvider>
			)}
			<SupportTip />
			<ExitPrompt />
		</View>
	)
}

const styles = StyleSheet.create({
	workspace: { flex: 1 },
	bottomRow: {
		position: 'absolute',
		left: 0,
		right: 0,
		bottom: 0,
		height: 130,
		pointerEvents: 'box-none'
	},
	railArea: { flex: 1, marginBottom: 12, pointerEvents: 'box-none' }
})
