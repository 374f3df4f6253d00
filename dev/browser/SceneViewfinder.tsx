import { useEffect, useRef, type CSSProperties } from 'react'

import { useSnapshot } from '../../core/store/useSnapshot'
import type { FakeSettingsStore } from '../FakeSettingsStore'
import type { SceneView } from '../mediaBackend'
import { renderScene } from '../scene/renderScene'

const CANVAS_STYLE: CSSProperties = {
	position: 'absolute',
	width: '100%',
	height: '100%',
	objectFit: 'cover',
	pointerEvents: 'none'
}

type Props = SceneView & { settings: FakeSettingsStore }

/** Draws the scene each time that it changes. */
export function SceneViewfinder({ settings, size, torchOn }: Props) {
	const canvasRef = useRef<HTMLCanvasElement>(null)
	const { scene, sceneImageUri, sheetPose } = useSnapshot(settings)
	const resolution = window.devicePixelRatio > 1 ? 1.5 : 1
	const width = size.width * resolution
	const height = size.height * resolution

	useEffect(() => {
		let isCurrent = true
		const view = { size: { width, height }, torchOn }
		void renderScene({ scene, sceneImageUri, sheetPose }, view).then(picture => {
			if (isCurrent)
				canvasRef.current?.getContext('2d', { willReadFrequently: true })?.drawImage(picture, 0, 0)
		})
		return () => {
			isCurrent = false
		}
	}, [scene, sceneImageUri, sheetPose, width, height, torchOn])

	return (
		<canvas
			ref={canvasRef}
			width={width}
			height={height}
			style={CANVAS_STYLE}
			data-testid="fake-viewfinder"
		/>
	)
}
