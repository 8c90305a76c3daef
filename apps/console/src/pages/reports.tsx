import { reportReasons } from '@snp/contract'
import { moderationRoutes, type ReportDecision, type ReportFile } from '@snp/contract/support'
import type { ReactNode } from 'react'
import { call } from '../api'
import { Paged } from '../parts/loaded'
import { Member } from '../parts/member'
import { type Choice, ReasonForm } from '../parts/reason-form'
import { ReportedMedia } from '../parts/reported-media'
import { Facts } from '../parts/table'
import { formatMoment, language, t } from '../words/language'
import { term } from '../words/terms'

const knownReasons = new Map(Object.entries(reportReasons))

function choicesFor({ id, targetType, author, isHidden }: ReportFile): Choice[] {
  const choice = (decision: ReportDecision['decision'], label: string): Choice => ({
    label,
    isDanger: decision === 'suspend',
    run: (reason) =>
      call(moderationRoutes.decideReport, { params: { id }, body: { decision, reason } }),
  })
  const dismissal = choice('dismiss', t('dismiss'))
  const suspension = choice('suspend', t('suspend', { name: `@${author.handle}` }))
  if (targetType === 'user') return [dismissal, suspension]
  if (isHidden)
    return [choice('dismiss', t('showAgain')), choice('hide', t('keepHidden')), suspension]
  return [dismissal, choice('hide', t('hide')), choice('suspend', t('hideAndSuspend'))]
}

function reopening({ id }: ReportFile): Choice {
  return {
    label: t('reopen'),
    run: (reason) => call(moderationRoutes.reopenReport, { params: { id }, body: { reason } }),
  }
}

export function Report({ report, choices }: { report: ReportFile; choices?: Choice[] }): ReactNode {
  const { targetType, author, reporter, content, reason, details, createdAt } = report
  return (
    <article>
      <h2>
        {term(targetType)} · <Member of={author} />
      </h2>
      {!content && <p className='muted'>{t('contentGone')}</p>}
      {content?.text && <blockquote dir='auto'>{content.text}</blockquote>}
      <div className='media'>
        {content?.media.map((file) => (
          <ReportedMedia key={file.key} file={file} />
        ))}
      </div>
      <Facts
        of={[
          [t('shownAs'), content && <bdi>{content.byline}</bdi>],
          [t('status'), !choices && term(report.state)],
          [t('reportedBy'), <Member key='reporter' of={reporter} />],
          [t('reasonGiven'), knownReasons.get(reason)?.[language] ?? reason],
          [t('note'), details],
          [t('time'), formatMoment(createdAt)],
        ]}
      />
      {choices && <ReasonForm choices={choices} />}
    </article>
  )
}

export function ReportsPage(): ReactNode {
  return (
    <Paged name='reports' read={(cursor) => call(moderationRoutes.reports, { query: { cursor } })}>
      {(reports) =>
        reports.map((report) => (
          <Report key={report.id} report={report} choices={choicesFor(report)} />
        ))
      }
    </Paged>
  )
}

export function HiddenPage(): ReactNode {
  return (
    <>
      <p className='muted'>{t('hiddenHelp')}</p>
      <Paged
        name='hidden'
        read={(cursor) => call(moderationRoutes.hidden, { query: { cursor } })}
        empty={t('noneHidden')}
      >
        {(reports) =>
          reports.map((report) => (
            <Report key={report.id} report={report} choices={[reopening(report)]} />
          ))
        }
      </Paged>
    </>
  )
}
