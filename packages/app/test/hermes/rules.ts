import * as contract from '@snp/contract'
import amounts from '../../../contract/test/cases/amounts.json'
import phones from '../../../contract/test/cases/phones.json'

const texts = [
  'Merci @Aminata_1, #Été #wax2 sur a@b.ci',
  'Awa Kone\u0301 N’Guessan Ɗan Ƙarfi Ọlá İŉ',
  '👩🏿‍🌾🇨🇮❤️ 1️⃣0️⃣0️⃣',
  'Ѕuррort Оrange Ｍｏｎｅｙ 𝐌𝐓𝐍',
  'a\u200b\u202eb\u0000\r\n\n c\ud83d',
  'Reçu cinq mille F ٢٥٠٠',
  `e${'\u0301'.repeat(40)}`,
  '1234',
  '',
]

const textRules = [
  contract.checkName,
  contract.cleanName,
  contract.cleanText,
  contract.countCharacters,
  contract.digitsOf,
  contract.findMentions,
  contract.findTags,
  contract.foldText,
  contract.isCommonPin,
  contract.isPosing,
  contract.toExcerpt,
  contract.withoutFigures,
  contract.wordsOf,
]

const textSchemas = [contract.captionSchema, contract.handleSchema, contract.messageTextSchema]

export function applyRules({ replies, now }) {
  const inBothLanguages = (items, describe) =>
    items.flatMap((item) => ['en', 'fr'].map((language) => describe(item, language, now)))
  return {
    amounts: amounts.map(({ input }) => contract.parseAmount(input)),
    phones: phones.map(({ input, country }) => contract.readPhone(input, country)),
    texts: textRules.map((rule) => texts.map((text) => rule(text))),
    schemas: textSchemas.map((schema) =>
      texts
        .map((text) => schema.safeParse(text))
        .map(({ data, error }) => data ?? error.issues[0].message),
    ),
    shares: contract.shareEqually(10_001, ['a', 'b'], true),
    payments: inBothLanguages(
      replies[contract.walletRoutes.history.path].items,
      contract.describePayment,
    ),
    alerts: inBothLanguages(replies[contract.alertRoutes.list.path].items, contract.describeAlert),
  }
}
