import { randomBytes } from 'node:crypto'
import type { Language } from '@snp/contract'
import type { FastifyReply } from 'fastify'

/** A small page outside the app. Its parts are HTML: never put a member's text in them. */
export interface PlainPage {
  language: Language
  title: string
  body: string
  script?: string
  style?: string
}

const style = `
:root { color-scheme: light dark; --ink: #111; --muted: #666; --paper: #fff; --bad: #b3261e }
@media (prefers-color-scheme: dark) { :root { --ink: #fff; --muted: #aaa; --paper: #111; --bad: #ffb4ab } }
* { box-sizing: border-box }
body { margin: 0 auto; padding: 28px 20px; max-width: 440px; overflow-wrap: anywhere;
  font: 16px/1.45 system-ui, sans-serif; color: var(--ink); background: var(--paper) }
h1 { margin: 0 0 8px; font-size: 24px; line-height: 1.2 }
p { margin: 0 0 20px; color: var(--muted) }
strong { display: block; margin: 24px 0 4px; font-size: 36px }
label { display: block; flex: 1; margin-bottom: 16px; font-size: 14px; font-weight: 600 }
input, button { display: block; width: 100%; min-height: 50px; font: 400 16px system-ui, sans-serif; color: inherit }
input { margin-top: 6px; padding: 0 14px; border: 1px solid var(--muted); border-radius: 12px; background: none }
button { margin-top: 8px; border: 0; border-radius: 25px; font-weight: 600; background: none; cursor: pointer }
.button { display: block; margin-bottom: 12px; padding: 14px; border-radius: 25px; text-align: center;
  font-weight: 600; text-decoration: none; color: inherit }
button:active, .button:active { opacity: .6 }
.main { color: #003239; background: linear-gradient(90deg, #d4ff9c, #9ef9fe) }
.row { display: flex; gap: 12px }
.problem { display: block; margin-top: 4px; font-weight: 400; color: var(--bad) }`

/** It shows in a WebView, and in a frame of the web build, but in no other site's frame. */
export function sendPlainPage(reply: FastifyReply, page: PlainPage): FastifyReply {
  const nonce = randomBytes(16).toString('base64')
  const own = `'nonce-${nonce}'`
  return reply
    .type('text/html; charset=utf-8')
    .headers({
      'cache-control': 'no-store',
      'x-frame-options': 'SAMEORIGIN',
      'content-security-policy': `default-src 'none'; style-src ${own}; script-src ${own}; connect-src 'self'; frame-src 'self'; form-action 'self'; frame-ancestors 'self'`,
    })
    .send(`<!doctype html>
<html lang="${page.language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${page.title}</title>
<style nonce="${nonce}">${style}${page.style ?? ''}</style>
<main><h1>${page.title}</h1>${page.body}</main>
${page.script ? `<script nonce="${nonce}">${page.script}</script>` : ''}
</html>`)
}
