import { accountAlerts } from './account'
import { chatAlerts } from './chat'
import { moneyAlerts } from './money'
import { peopleAlerts } from './people'
import { postsAlerts } from './posts'
import { supportAlerts } from './support'

export const alertCatalog = {
  ...moneyAlerts,
  ...accountAlerts,
  ...peopleAlerts,
  ...postsAlerts,
  ...chatAlerts,
  ...supportAlerts,
}

export type AlertEvent = keyof typeof alertCatalog
export { type AlertKind, alertKinds } from './definition'
