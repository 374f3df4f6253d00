import type { SkImage } from '@shopify/react-native-skia'

import { waitForRender } from '../../../core/async/delay'
import type { ShowNotice } from '../../../core/components/toast/notice'
import { drawingText } from '../../../core/i18n/drawingText'
import { loadImageInForeground } from '../../../core/imaging/loadImageInForeground'
import { renderOverlaySource } from '../../../core/imaging/overlay/overlaySource'
import type { Services } from '../../../core/services/services'
import type { Reference } from '../../../core/storage/schemas/reference'
import { Store } from '../../../core/store/Store'
import type { DrawingDocument } from './DrawingDocument'

/** The canvas can draw a replaced image until the UI thread receives the next scene. */
const DISPOSAL_DELAY_MS = 1000

type SourceOptions = { simplify: number; lineArt: boolean }

/** The image that the overlay shader samples; `lineArt` tells the shader how to read it. */
export type OverlaySource = { image: SkImage; lineArt: boolean }

type Dependencies = {
	services: Pick<Services, 'fileStorage' | 'imageRenderer'>
	reference: Reference
	drawing: DrawingDocument
	showNotice: ShowNotice
}

type Snapshot = { status: 'rendering' | 'ready' | 'failed'; source: OverlaySource | null }

/** Renders the overlay's source image when `simplify` or `lineArt` changes, and owns the images. */
export class OverlayImageModel extends Store<Snapshot> {
	private referenceImage: Promise<SkImage> | null = null
	private latestRequest: SourceOptions | null = null

	constructor(private readonly dependencies: Dependencies) {
		super({ status: 'rendering', source: null })
	}

	/** Follows the drawing. Returns the function that stops and disposes the images. */
	startRendering(): () => void {
		const unsubscribe = this.dependencies.drawing.subscribe(() => void this.updateSource())
		void this.updateSource()
		return () => {
			unsubscribe()
			this.disposeImages()
		}
	}

	private async updateSource(): Promise<void> {
		const { services, reference, drawing } = this.dependencies
		const { simplify, lineArt } = drawing.getSnapshot().overlay
		if (this.latestRequest?.simplify === simplify && this.latestRequest.lineArt === lineArt) return
		const request = { simplify, lineArt }
		this.latestRequest = request
		this.updateSnapshot({ status: 'rendering' })
		try {
			this.referenceImage ??= loadImageInForeground(services.fileStorage, reference.localUri)
			const [referenceImage] = await Promise.all([this.referenceImage, waitForRender()])
			if (request === this.latestRequest) this.renderSource(referenceImage, request)
		} catch {
			this.updateSnapshot({ status: 'failed' })
		}
	}

	/** An effect that fails is turned off, so that a stored setting cannot make a draft unusable. */
	private renderSource(referenceImage: SkImage, options: SourceOptions): void {
		const { services, drawing, showNotice } = this.dependencies
		try {
			const image = renderOverlaySource(services.imageRenderer, referenceImage, options)
			this.replaceSource({ image, lineArt: options.lineArt })
		} catch (error) {
			if (options.simplify === 0 && !options.lineArt) throw error
			showNotice({ kind: 'error', ...drawingText.effectFailed })
			drawing.updateViewSettings({ simplify: 0, lineArt: false })
		}
	}

	private disposeImages(): void {
		// A failed load has no image to dispose.
		this.referenceImage?.then(image => image.dispose()).catch(() => undefined)
		this.referenceImage = null
		this.latestRequest = null
		this.replaceSource(null)
	}

	private replaceSource(source: OverlaySource | null): void {
		const previous = this.getSnapshot().source
		this.updateSnapshot({ status: 'ready', source })
		if (previous) setTimeout(() => previous.image.dispose(), DISPOSAL_DELAY_MS)
	}
}
