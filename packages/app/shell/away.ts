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

  // She came back to the very screen that tells it, as after approving a top-up in another app.
  const away = useAway((state) => state.away)
  useEffect(() => {
    if (!away || !isInFront() || !isShowing(pathOfAway(away))) return
    reportShown(away)
    dismissAway()
  }, [away])
}
