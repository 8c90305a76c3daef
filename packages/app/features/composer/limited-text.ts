import { textSchema } from '@snp/contract'
import type { FieldProps } from '@snp/ui'
import { counterOf, describeFieldError } from '../../components/form-field'

/** A field's counter and error. Text past the limit is refused with a message, never cut. */
export function limitedText(
  value: string,
  max: number,
): Pick<FieldProps, 'value' | 'counter' | 'error'> {
  return {
    value,
    counter: counterOf(value, max),
    error: describeFieldError(textSchema(max).safeParse(value).error?.issues[0]),
  }
}
