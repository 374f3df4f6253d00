/** Names for picked directories whose URI holds no readable name. */
export const directoryText = {
	deviceStorage: 'Device storage',
	externalDrive: 'External drive',
	unnamed: 'Chosen folder'
}
