import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import Search from 'lucide-react-native/icons/search'
import { type ReactNode, type Ref, useContext, useState } from 'react'
import { Platform, TextInput, type TextInputProps, type TextStyle } from 'react-native'
import { Icon } from './icon'
import { Column, Row } from './layout'
import { InSheetContext } from './overlays/sheet'
import { Text } from './text'
import { fontFamilies, usePalette, useScheme } from './theme/config'

export interface InputProps extends TextInputProps {
  /** Always spoken; `Field` shows it too. */
  label: string
  ref?: Ref<TextInput>
}

/** A borderless input in the app's type. Inside a sheet it keeps the sheet above the keyboard. */
export function Input({ label, style, ...props }: InputProps): ReactNode {
  const { color, muted, accent } = usePalette()
  const isInSheet = useContext(InSheetContext)
  const Base = (
    isInSheet && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput
  ) as typeof TextInput
  const base: TextStyle = {
    color,
    fontFamily: fontFamilies.body,
    fontSize: 16,
    minHeight: 44,
    minWidth: 0,
    paddingVertical: 11,
    paddingHorizontal: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    textAlignVertical: props.multiline ? 'top' : 'center',
  }
  return (
    <Base
      aria-label={label}
      placeholderTextColor={muted}
      cursorColor={accent}
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={1.6}
      {...props}
      // In a browser the sheet takes the focus itself, so that it can hand it back.
      autoFocus={props.autoFocus && !(isInSheet && Platform.OS === 'web')}
      style={[base, style]}
    />
  )
}

/** Says what is wrong, beside what it is about, and is read out when it appears. */
export function ErrorText({
  children,
  isCentred,
}: {
  children?: string | null
  isCentred?: boolean
}): ReactNode {
  if (!children) return null
  return (
    <Text
      role='alert'
      aria-live='polite'
      kind='caption'
      tone='danger'
      flexShrink={1}
      textAlign={isCentred ? 'center' : 'left'}
    >
      {children}
    </Text>
  )
}

export interface FieldProps extends InputProps {
  error?: string | null
  hint?: string
  /** Such as "12/160". */
  counter?: string
  leading?: ReactNode
  /** Large and borderless, for the member's own words. */
  isLarge?: boolean
}

const largeType: TextStyle = { fontSize: 22, lineHeight: 29, paddingVertical: 0 }

export function Field({
  error,
  hint,
  counter,
  leading,
  isLarge,
  onBlur,
  ...input
}: FieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false)
  const restingBorder = isFocused ? '$accent' : 'transparent'
  return (
    <Column gap={6}>
      <Row justifyContent='space-between' gap={8}>
        <Text kind='label' tone='muted' flexShrink={1}>
          {input.label}
        </Text>
        {counter && (
          <Text kind='small' tone='muted'>
            {counter}
          </Text>
        )}
      </Row>
      <Row
        gap={8}
        paddingHorizontal={isLarge ? 0 : 14}
        paddingVertical={3}
        borderRadius={14}
        borderWidth={isLarge ? 0 : 1}
        borderColor={error ? '$danger' : restingBorder}
        backgroundColor={isLarge ? 'transparent' : '$control'}
      >
        {leading}
        <Input
          {...input}
          style={[
            { flex: 1 },
            input.multiline && { minHeight: 88 },
            isLarge && largeType,
            input.style,
          ]}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
        />
      </Row>
      <ErrorText>{error}</ErrorText>
      {!error && hint && (
        <Text kind='caption' tone='muted'>
          {hint}
        </Text>
      )}
    </Column>
  )
}

export function SearchField(props: InputProps): ReactNode {
  return (
    <Row
      gap={8}
      paddingHorizontal={14}
      borderRadius={23}
      borderWidth={1}
      borderColor='$outline'
      backgroundColor='$sheet'
    >
      <Icon of={Search} size={18} tone='muted' />
      <Input
        placeholder={props.label}
        autoCapitalize='none'
        autoCorrect={false}
        returnKeyType='search'
        clearButtonMode='while-editing'
        {...props}
        style={{ flex: 1 }}
      />
    </Row>
  )
}
