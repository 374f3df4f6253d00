import { waitForDuration } from '../../core/async/delay'
import { createCanvasContext } from './canvas2d'

const CLIP_DURATION_MS = 600
const FRAME_INTERVAL_MS = 100

function waitForEvent(target: EventTarget, type: string): Promise<Event> {
	return new Promise(resolve => target.addEventListener(type, resolve, { once: true }))
}

function createSilentTrack(audioContext: AudioContext): MediaStreamTrack {
	const destination = audioContext.createMediaStreamDestination()
	const source = new ConstantSourceNode(audioContext, { offset: 0 })
	source.connect(destination)
	source.start()
	return destination.stream.getAudioTracks()[0]
}

/** Returns a short WebM video that shows `picture`. */
export async function recordClip(
	picture: HTMLCanvasElement,
	withAudio: boolean
): Promise<Uint8Array> {
	const context = createCanvasContext(picture)
	const stream = context.canvas.captureStream()
	const audioContext = withAudio ? new AudioContext() : null
	if (audioContext) stream.addTrack(createSilentTrack(audioContext))
	const recorder = new MediaRecorder(stream, { mimeType: 'video/webm' })
	const chunks: Blob[] = []
	recorder.ondataavailable = event => chunks.push(event.data)
	// A canvas stream emits a frame only when the canvas is drawn on.
	const frameTimer = setInterval(() => context.drawImage(picture, 0, 0), FRAME_INTERVAL_MS)

	recorder.start()
	await waitForEvent(recorder, 'start')
	await waitForDuration(CLIP_DURATION_MS)
	recorder.stop()
	await waitForEvent(recorder, 'stop')

	clearInterval(frameTimer)
	await audioContext?.close()
	return new Uint8Array(await new Blob(chunks).arrayBuffer())
}
