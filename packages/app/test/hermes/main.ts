// Runs inside the VM, which gives it `print`. The test puts `recorded` before it.
import './globals'
import axios from 'axios'
import { applyRules } from './rules'

axios.defaults.adapter = ({ url }) =>
  new Promise((answer) => url in recorded.replies && answer({ data: recorded.replies[url] }))

/** Half of an emoji would not survive being printed. */
const toJson = (value) =>
  JSON.stringify(value).replace(
    /[\ud800-\udfff]/g,
    (half) => `\\u${half.charCodeAt(0).toString(16)}`,
  )

import('./data')
  .then(({ followFrames }) => followFrames(recorded))
  .then((data) => print(toJson({ data, rules: applyRules(recorded) })))
  .catch((error) => print(error.stack))
