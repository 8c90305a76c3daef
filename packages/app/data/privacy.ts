import { type PrivacyEdit, peopleRoutes } from '@snp/contract'
import { call } from '../services/http'
import { acceptMe } from './me'

/** No screen shows a privacy setting as changed before the server has it. */
export async function savePrivacy(body: PrivacyEdit): Promise<void> {
  acceptMe(await call(peopleRoutes.savePrivacy, { body }))
}
