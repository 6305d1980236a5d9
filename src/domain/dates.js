/** YYYY-MM-DD in the phone's time zone. */
export function formatLocalIsoDate(date) {
  const numbers = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return numbers.map((number) => String(number).padStart(2, '0')).join('-');
}
