import { useEffect } from 'react'
import { pathOfAway } from '../components/away-banner'
import { dismissAway, noteShownLive, reportShown, useAway, useAwayChecks } from '../data/away'
import { isShowing } from '../navigation/links'
import { isInFront } from '../services/foreground'
import { pushService } from '../services/push'

/** Tells the server which alerts the member saw, so that only the others go by SMS. */
export function useShownReports(): void {
  useAwayChecks()
  useEffect(() => pushService.onMessage((alert) => isInFront() && noteShownLive(alert)), [])

  // No banner if she returns to the screen that already shows the news, such as a top-up's own
  // screen.
  const away = useAway((state) => state.away)
  useEffect(() => {
    if (!away || !isInFront() || !isShowing(pathOfAway(away))) return
    reportShown(away)
    dismissAway()
  }, [away])
}
