import { useSnapshot } from '../../core/store/useSnapshot'
import { getBlobUri } from '../browser/blobUris'
import type { SavedFile, SavedFileLog } from '../SavedFileLog'
import { Section } from './controls'

const DESTINATION_LABELS = {
	photoLibrary: 'Photo library',
	directory: 'Directory',
	shareSheet: 'Share sheet'
}

function SavedFileFigure({ file }: { file: SavedFile }) {
	const uri = getBlobUri(file.bytes)
	const isVideo = file.name.endsWith('.webm')
	return (
		<figure>
			{isVideo ? <video src={uri} controls /> : <img src={uri} alt="" />}
			<figcaption>
				{DESTINATION_LABELS[file.destination]}:{' '}
				<a href={uri} download={file.name}>
					{file.name}
				</a>
				{isVideo && !file.hasAudio && ' (no audio)'}
			</figcaption>
		</figure>
	)
}

export function SavedFilesSection({ savedFileLog }: { savedFileLog: SavedFileLog }) {
	const { savedFiles } = useSnapshot(savedFileLog)
	return (
		<Section title={`Saved files (${savedFiles.length})`}>
			{savedFiles.map((file, index) => <SavedFileFigure key={index} file={file} />).reverse()}
		</Section>
	)
}
