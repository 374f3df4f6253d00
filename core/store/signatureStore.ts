import type { Services } from '../services/services'
import { signatureSchema, type Signature } from '../storage/schemas/signature'
import { FileRecordStore } from './FileRecordStore'

export function createSignatureStore(services: Services): FileRecordStore<Signature> {
	return new FileRecordStore(services, {
		tableName: 'signature',
		schema: signatureSchema,
		fileDirectory: 'signatures',
		listFiles: signature => [signature.pngUri]
	})
}
