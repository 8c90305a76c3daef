import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { create } from 'zustand'
import { Button } from '../button'
import { type Glyph, IconDisc } from '../icon'
import { useLabels } from '../labels'
import { Column } from '../layout'
import { ListRow } from '../rows'
import { Text } from '../text'
import { SheetFrame } from './sheet'
import { TopLayer } from './top-layer'

export interface MenuItem {
  label: string
  detail?: string
  icon: Glyph
  isDestructive?: boolean
  onPress(): unknown
}

interface Question {
  title: string
  body: string
  action: string
  isDestructive?: boolean
}

type Dialog =
  { title: string; items: MenuItem[] } | (Question & { answer(isConfirmed: boolean): void })

const useDialog = create<{ dialog: Dialog | null }>(() => ({ dialog: null }))

function replaceDialog(next: Dialog | null): void {
  const { dialog } = useDialog.getState()
  if (dialog && 'answer' in dialog) dialog.answer(false)
  // Close the keyboard, or the dialog would open behind it.
  if (next) Keyboard.dismiss()
  useDialog.setState({ dialog: next })
}

export function closeDialog(): void {
  replaceDialog(null)
}

/** Offers actions in a sheet. */
export function showMenu(title: string, items: MenuItem[]): void {
  replaceDialog({ title, items })
}

/** Asks in a sheet, since React Native's `Alert` does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((answer) => replaceDialog({ ...question, answer }))
}

export function DialogHost(): ReactNode {
  const { dialog } = useDialog()
  const labels = useLabels()
  if (!dialog) return null

  return (
    <TopLayer key={dialog.title} isModal>
      <SheetFrame label={dialog.title} onClose={closeDialog}>
        {'items' in dialog ? (
          dialog.items.map(({ label, detail, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              titleLines={2}
              detail={detail}
              tone={isDestructive ? 'danger' : 'color'}
              leading={<IconDisc of={icon} tone={isDestructive ? 'danger' : 'accent'} />}
              onPress={() => {
                closeDialog()
                onPress()
              }}
            />
          ))
        ) : (
          <Column gap={8}>
            <Text fontSize={18} lineHeight={25} paddingBottom={12}>
              {dialog.body}
            </Text>
            <Button
              label={dialog.action}
              kind={dialog.isDestructive ? 'danger' : 'primary'}
              onPress={() => {
                dialog.answer(true)
                closeDialog()
              }}
            />
            <Button label={labels.cancel} kind='secondary' onPress={closeDialog} />
          </Column>
        )}
      </SheetFrame>
    </TopLayer>
  )
}
