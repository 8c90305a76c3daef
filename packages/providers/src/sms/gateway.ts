export interface SmsGateway {
  /** Rejects only if the message certainly did not go. One that is `unanswered` may have gone. */
  send(phone: string, text: string): Promise<'sent' | 'unanswered'>
}
