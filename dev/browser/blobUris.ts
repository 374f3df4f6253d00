const urisByContent = new WeakMap<Uint8Array, string>()
const uriFinalizer = new FinalizationRegistry<string>(uri => URL.revokeObjectURL(uri))

export function createBlob(bytes: Uint8Array): Blob {
	// Blob rejects only views of a SharedArrayBuffer, which nothing here creates.
	return new Blob([bytes as Uint8Array<ArrayBuffer>])
}

/** Returns a URI that image and video elements can load, the same one for the same array. */
export function getBlobUri(bytes: Uint8Array): string {
	const existingUri = urisByContent.get(bytes)
	if (existingUri) return existingUri
	const uri = URL.createObjectURL(createBlob(bytes))
	uriFinalizer.register(bytes, uri)
	urisByContent.set(bytes, uri)
	return uri
}

/** The URI of a missing file fails to load as an image without making a request. */
export function getFileUri(path: string, bytes: Uint8Array | undefined): string {
	return bytes ? getBlobUri(bytes) : `data:,${path}`
}
