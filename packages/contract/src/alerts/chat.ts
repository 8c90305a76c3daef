import type { AlertCatalog } from './definition'

export const chatAlerts = {
  'message.received': {
    kind: 'message',
    path: 'chats/{id}',
    en: '{name} sent you a message',
    fr: '{name} vous a envoyé un message',
  },
} satisfies AlertCatalog
