import type { SkImage } from '@shopify/react-native-skia'

import { waitForRender } from '../../../core/async/delay'
import { loadImage } from '../../../core/imaging/imageCodec'
import { renderOverlaySource } from '../../../core/imaging/overlay/overlaySource'
import type { Services } from '../../../core/services/services'
import type { Reference } from '../../../core/storage/schemas/reference'
import { Store } from '../../../core/store/Store'

/** The canvas can draw a replaced image until the UI thread receives the next scene. */
const DISPOSAL_DELAY_MS = 1000

type SourceOptions = { simplify: number; lineArt: boolean }

/** The image that the overlay shader samples; `lineArt` tells the shader how to read it. */
export type OverlaySource = { image: SkImage; lineArt: boolean }

type Snapshot = { status: 'rendering' | 'ready' | 'failed'; source: OverlaySource | null }

/** Renders the overlay's source image when `simplify` or `lineArt` changes, and owns the images. */
export class OverlayImageModel extends Store<Snapshot> {
	private referenceImage: Promise<SkImage> | null = null
	private latestRequest: SourceOptions | null = null

	constructor(
		private readonly services: Pick<Services, 'fileStorage' | 'imageRenderer'>,
		private readonly reference: Reference
	) {
		super({ status: 'rendering', source: null })
	}

	async renderSource({ simplify, lineArt }: SourceOptions): Promise<void> {
		if (this.latestRequest?.simplify === simplify && this.latestRequest.lineArt === lineArt) return
		const { fileStorage, imageRenderer } = this.services
		const request = { simplify, lineArt }
		this.latestRequest = request
		this.updateSnapshot({ status: 'rendering' })
		try {
			this.referenceImage ??= loadImage(fileStorage, fileStorage.getUri(this.reference.localUri))
			const [referenceImage] = await Promise.all([this.referenceImage, waitForRender()])
			if (request !== this.latestRequest) return
			this.replaceSource({
				image: renderOverlaySource(imageRenderer, referenceImage, request),
				lineArt
			})
		} catch {
			this.updateSnapshot({ status: 'failed' })
		}
	}

	disposeImages(): void {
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
