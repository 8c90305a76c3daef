import { maxQueueCount, operatorRoutes } from '@snp/contract/support'
import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { Link, Redirect, Route, Switch, useLocation } from 'wouter'
import { call, forgetToken } from './api'
import { BookingsPage } from './pages/bookings'
import { CasePage } from './pages/case'
import { DayPage } from './pages/day'
import { LogPage } from './pages/log'
import { LookUpPage } from './pages/look-up'
import { AccountsPage, MemberPage } from './pages/member'
import { PauseBanner, ProvidersPage, useProviderCount } from './pages/providers'
import { QueuePage } from './pages/queue'
import { ReconcilePage } from './pages/reconcile'
import { HiddenPage, ReportsPage } from './pages/reports'
import { SuspendedPage } from './pages/suspended'
import { BooksNotices } from './parts/notices'
import { t } from './words/language'

const sections = [
  { name: 'stuck', path: '/stuck', page: <QueuePage queue='stuck' /> },
  { name: 'disputes', path: '/disputes', page: <QueuePage queue='disputes' /> },
  { name: 'approvals', path: '/approvals', page: <QueuePage queue='approvals' /> },
  { name: 'suspense', path: '/suspense', page: <QueuePage queue='suspense' /> },
  { name: 'debts', path: '/debts', page: <QueuePage queue='debts' /> },
  { name: 'accounts', path: '/accounts', page: <AccountsPage /> },
  { name: 'providers', path: '/providers', page: <ProvidersPage /> },
  { name: 'day', path: '/day', page: <DayPage /> },
  { name: 'reconcile', path: '/reconcile', page: <ReconcilePage /> },
  { name: 'bookings', path: '/bookings', page: <BookingsPage /> },
  { name: 'reports', path: '/reports', page: <ReportsPage /> },
  { name: 'hidden', path: '/hidden', page: <HiddenPage /> },
  { name: 'suspended', path: '/suspended', page: <SuspendedPage /> },
  { name: 'lookUp', path: '/find', page: <LookUpPage /> },
  { name: 'log', path: '/log', page: <LogPage /> },
] as const

function Count({ value = 0 }: { value?: number }): ReactNode {
  if (value === 0) return null
  return <span className='count'>{value < maxQueueCount ? value : `${value}+`}</span>
}

export function Shell(): ReactNode {
  const [location] = useLocation()
  const { data } = useQuery({
    queryKey: ['overview'],
    queryFn: () => call(operatorRoutes.overview, {}),
  })
  const signOut = useMutation({
    mutationFn: () => call(operatorRoutes.signOut, {}).finally(forgetToken),
  })
  const waiting: Partial<Record<string, number>> = {
    ...data?.waiting,
    providers: useProviderCount(),
  }

  return (
    <div className='shell'>
      <header>
        <strong className='brand'>{t('title')}</strong>
        <nav>
          {sections.map(({ name, path }) => (
            <Link key={name} href={path} aria-current={location === path ? 'page' : undefined}>
              {t(name)} <Count value={waiting[name]} />
            </Link>
          ))}
        </nav>
        <p className='muted'>{data?.operatorName}</p>
        <button type='button' disabled={signOut.isPending} onClick={() => signOut.mutate()}>
          {t('signOut')}
        </button>
      </header>
      <main>
        <PauseBanner />
        <BooksNotices />
        <Switch>
          {sections.map(({ name, path, page }) => (
            <Route key={name} path={path}>
              <h1>{t(name)}</h1>
              {page}
            </Route>
          ))}
          <Route path='/transactions/:id'>{({ id }) => <CasePage key={id} id={id} />}</Route>
          <Route path='/members/:id'>{({ id }) => <MemberPage key={id} id={id} />}</Route>
          <Redirect to={sections[0].path} replace />
        </Switch>
      </main>
    </div>
  )
}
