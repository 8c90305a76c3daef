// Runs inside the VM, which gives it `print`. The test puts `recorded` before it.
import './globals'
import axios from 'axios'
import { applyRules } from './rules'

axios.defaults.adapter = ({ url }) =>
  new Promise((answer) => url in recorded.replies && answer({ data: recorded.replies[url] }))

import('./data')
  .then(({ followFrames }) => followFrames(recorded))
  .then((data) => print(JSON.stringify({ data, rules: applyRules(recorded) })))
  .catch((error) => print(error.stack))
