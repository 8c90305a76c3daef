export interface SmsGateway {
  /** Rejects unless the gateway accepted the message. */
  send(phone: string, text: string): Promise<void>
}
