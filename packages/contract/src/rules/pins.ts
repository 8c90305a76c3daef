/** Not repeats, runs or years, yet as common: keypad shapes and local favourites. */
const otherCommonPins = `1004 1122 1123 1230 1233 1357 1470 1478 2468 2580 0852 3690 0007 0001
  1000 2233 4455 5683 7410 8520 9630 0225 0221 0223 0226 0227 0228 0229 0245`.split(/\s+/)

/** Whether a stranger would try this PIN among the first: 0000, 1212, 1234, 4321 or a year. */
export function isCommonPin(pin: string): boolean {
  return (
    pin.slice(0, 2) === pin.slice(2) ||
    '01234567890 09876543210'.includes(pin) ||
    /^(19[5-9]|20[0-2])/.test(pin) ||
    otherCommonPins.includes(pin)
  )
}
