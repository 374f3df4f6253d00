import type {
	ImageNormalizer,
	NormalizedImage,
	NormalizeOptions
} from '../core/services/imageNormalizer'
import { ServiceError } from '../core/services/serviceError'
import type { FakeFileStorage } from './fileStorage.fake'
import type { MediaBackend } from './mediaBackend'

export class FakeImageNormalizer implements ImageNormalizer {
	constructor(
		private readonly fileStorage: FakeFileStorage,
		private readonly media: MediaBackend
	) {}

	async normalizeImage(
		source: string | number,
		options: NormalizeOptions
	): Promise<NormalizedImage> {
		const { bytes, width, height } = await this.transcodeSource(source, options)
		return { uri: this.fileStorage.createTemporaryFile(bytes, options.format), width, height }
	}

	private async transcodeSource(source: string | number, options: NormalizeOptions) {
		try {
			const content = typeof source === 'string' ? await this.fileStorage.readBytes(source) : source
			return await this.media.transcodeImage(content, options)
		} catch (cause) {
			throw new ServiceError('imageUndecodable', `Cannot decode source=${source}`, { cause })
		}
	}
}
