import { waitForRender } from '../../../core/async/delay'
import { waitUntilForeground } from '../../../core/async/foreground'
import type { SignatureInk } from '../../../core/storage/schemas/scan'
import { Store } from '../../../core/store/Store'
import type { SignatureImage } from '../composition/composition'
import { FRAMES, type Frame } from '../frames/frameCatalog'
import { THUMBNAIL_LONG_EDGE } from '../ScanFileBatch'
import {
	computePreviewLayout,
	PREVIEW_LONG_EDGE,
	renderEvenLightUris,
	renderFrameUri,
	renderSignatureImages,
	type ArtworkUris,
	type PreviewServices
} from './previewImages'

type UrisByFrameId = Partial<Record<string, string>>

export type PreviewImages = {
	frameUris: UrisByFrameId
	frameThumbnailUris: UrisByFrameId
	evenLightUris: ArtworkUris | null
	signature: { path: string; images: Record<SignatureInk, SignatureImage> } | null
	/** `loading` while an image of the selection is missing. Thumbnails do not affect it. */
	status: 'loading' | 'ready' | 'failed'
}

/** What the screen shows. `artworkPath` and `aspectRatio` are the same in every request. */
type Selection = {
	artworkPath: string
	aspectRatio: number
	frame: Frame | null
	evenLight: boolean
	signaturePath: string | null
}

type RenderJob = () => Promise<Partial<PreviewImages>>

/** Renders and keeps the preview images of one scan: the selection first, then the thumbnails. */
export class PreviewCache extends Store<PreviewImages> {
	private selection: Selection | null = null
	private isRendering = false

	constructor(private readonly services: PreviewServices) {
		super({
			frameUris: {},
			frameThumbnailUris: {},
			evenLightUris: null,
			signature: null,
			status: 'ready'
		})
	}

	/** Renders one image at a time, so that taps are handled in between. Null stops the work. */
	requestImages(selection: Selection | null): void {
		this.selection = selection
		if (selection && !this.isRendering) void this.renderMissingImages()
	}

	private async renderMissingImages(): Promise<void> {
		this.isRendering = true
		try {
			while (this.selection) {
				const selectionJob = this.findSelectionJob(this.selection)
				this.updateSnapshot({ status: selectionJob ? 'loading' : 'ready' })
				const job = selectionJob ?? this.findThumbnailJob(this.selection)
				if (!job) return
				await waitForRender()
				if (this.selection) this.updateSnapshot(await job())
			}
		} catch {
			this.updateSnapshot({ status: 'failed' })
		} finally {
			this.isRendering = false
		}
	}

	private findSelectionJob(selection: Selection): RenderJob | null {
		const { artworkPath, aspectRatio, frame, evenLight, signaturePath: path } = selection
		const { frameUris, evenLightUris, signature } = this.getSnapshot()
		if (frame && !frameUris[frame.id]) {
			return async () => ({
				frameUris: await this.addFrame(frameUris, frame, aspectRatio, PREVIEW_LONG_EDGE)
			})
		}
		if (evenLight && !evenLightUris) {
			return async () => ({ evenLightUris: await renderEvenLightUris(this.services, artworkPath) })
		}
		if (path !== null && path !== signature?.path) {
			return async () => ({
				signature: { path, images: await renderSignatureImages(this.services, path) }
			})
		}
		return null
	}

	private findThumbnailJob({ aspectRatio }: Selection): RenderJob | null {
		const uris = this.getSnapshot().frameThumbnailUris
		const frame = FRAMES.find(({ id }) => !uris[id])
		if (!frame) return null
		return async () => ({
			frameThumbnailUris: await this.addFrame(uris, frame, aspectRatio, THUMBNAIL_LONG_EDGE)
		})
	}

	private async addFrame(uris: UrisByFrameId, frame: Frame, aspectRatio: number, longEdge: number) {
		const layout = computePreviewLayout(frame, aspectRatio, longEdge)
		await waitUntilForeground()
		return { ...uris, [frame.id]: renderFrameUri(this.services.imageRenderer, frame, layout) }
	}
}
