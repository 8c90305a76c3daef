import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { connect } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { vi } from 'vitest'
import { freePorts } from './free-ports'

function configuration([admin, box, smsc, sendsms]: number[]) {
  return `group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = admin-secret
smsbox-port = ${box}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = ${smsc}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = snp
password = kannel+secret
max-messages = 3
concatenation = true
`
}

/** The fake centre prints `<from to text words>`, or `<from to ucs-2 url-encoded bytes>`. */
function readMessage(line: string) {
  const [, from, to, coding, content] =
    line.match(/Got message \d+: <(\S+) (\S+) (\S+) (.*)>$/) ?? []
  if (!content) return []
  if (coding !== 'ucs-2') return [{ from, to, text: content }]
  const bytes = content
    .replaceAll('+', ' ')
    .replace(/%(..)/g, (_, hex) => String.fromCharCode(Number.parseInt(hex, 16)))
  return [{ from, to, text: Buffer.from(bytes, 'latin1').swap16().toString('utf16le') }]
}

/** Runs Debian's `kannel` with the fake SMS centre of `kannel-extras`. */
export async function startKannel() {
  const ports = await freePorts(4)
  const [, boxPort, smscPort, sendsmsPort] = ports
  const dir = await mkdtemp(join(tmpdir(), 'snp-kannel-'))
  const file = join(dir, 'kannel.conf')
  await writeFile(file, configuration(ports))
  const messages: { from: string; to: string; text: string }[] = []

  async function run(program: string, args: string[]) {
    const child = spawn(program, args, { stdio: ['ignore', 'ignore', 'pipe'] })
    await once(child, 'spawn')
    const closed = once(child, 'close')
    createInterface(child.stderr).on('line', (line) => messages.push(...readMessage(line)))
    return () => {
      child.kill('SIGKILL')
      return closed
    }
  }

  const whenOpen = (port: number) =>
    vi.waitFor(async () => {
      const socket = connect(port, '127.0.0.1')
      await once(socket, 'connect').finally(() => socket.destroy())
    }, 30_000)

  async function startSmsbox() {
    const stop = await run('/usr/sbin/smsbox', ['-v', '2', file])
    await whenOpen(sendsmsPort)
    return stop
  }

  const stopBearerbox = await run('/usr/sbin/bearerbox', ['-v', '2', file])
  await whenOpen(boxPort)
  await whenOpen(smscPort)
  const centre = ['-H', '127.0.0.1', '-r', String(smscPort), '-m', '0', '1 2 text unused']
  const stopCentre = await run('/usr/lib/kannel/test/fakesmsc', centre)
  let stopSmsbox = await startSmsbox()

  return {
    /** What reached the SMS centre, oldest first. */
    messages,
    environment: {
      KANNEL_URL: `http://127.0.0.1:${sendsmsPort}`,
      KANNEL_USERNAME: 'snp',
      KANNEL_PASSWORD: 'kannel+secret',
      KANNEL_SENDER: 'SNP',
    },
    /** Takes the gateway's HTTP side down while `work` runs. */
    async whileDown<Result>(work: () => Promise<Result>) {
      await stopSmsbox()
      try {
        return await work()
      } finally {
        stopSmsbox = await startSmsbox()
      }
    },
    async close() {
      await Promise.all([stopSmsbox(), stopCentre(), stopBearerbox()])
      await rm(dir, { recursive: true })
    },
  }
}
