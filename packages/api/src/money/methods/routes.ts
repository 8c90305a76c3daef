import { type MethodOption, methodRoutes } from '@snp/contract'
import type { Provider } from '@snp/providers'
import { hour } from '../../platform/clock'
import type { Api } from '../../platform/domain'
import { onlyPage } from '../../platform/paging'
import { meetProvider } from '../providers'
import { readCardLink, startCardLink } from './cards'
import { sweepDrafts } from './drafts'
import { linkNumber, lookUp } from './mobile-money'
import { readMethods, removeMethod, viewMethod } from './store'

function toOption({ kind, countries, nextStep, canPayOut, lookUpHolder }: Provider): MethodOption {
  return { kind, countries: [...countries], nextStep, canPayOut, hasLookup: Boolean(lookUpHolder) }
}

export function registerMethods({ deps, route, scheduler }: Api): void {
  scheduler.add({ name: 'sweep-method-drafts', everySeconds: hour, run: () => sweepDrafts(deps) })

  route(methodRoutes.list, async ({ caller }) => {
    const methods = await readMethods(deps.db, caller.id)
    return onlyPage(await Promise.all(methods.map((method) => viewMethod(deps, method))))
  })

  route(methodRoutes.options, async ({ caller }) => {
    const providers = await Promise.all(deps.providers.map((each) => meetProvider(each, caller.id)))
    return onlyPage(providers.map(toOption))
  })

  route(methodRoutes.lookUp, ({ caller, body }) => lookUp(deps, caller.id, body))

  route(methodRoutes.link, ({ caller, body }) =>
    linkNumber(deps, { id: body.lookupId, userId: caller.id }, body.holderName),
  )

  route(methodRoutes.remove, ({ caller, params }) => removeMethod(deps.db, caller.id, params.id))

  route(methodRoutes.startCardLink, ({ caller, language }) =>
    startCardLink(deps, caller.id, language),
  )

  route(methodRoutes.cardLink, ({ caller, params }) =>
    readCardLink(deps, { id: params.id, userId: caller.id }),
  )
}
