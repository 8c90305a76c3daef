import { countCharacters, textSchema } from '@snp/contract'
import type { FieldProps } from '@snp/ui'
import { describeFieldError } from '../../components/form-field'
import { formatCount } from '../../i18n/format'

/** A field's counter and error. Text past the limit is refused with a message, never cut. */
export function limitedText(
  value: string,
  max: number,
): Pick<FieldProps, 'value' | 'counter' | 'error'> {
  return {
    value,
    counter: `${formatCount(countCharacters(value))}/${formatCount(max)}`,
    error: describeFieldError(textSchema(max).safeParse(value).error?.issues[0]),
  }
}
