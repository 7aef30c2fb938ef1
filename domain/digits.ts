/** "٥٠٦٦٧" → "50667". Both sets of Arabic-Indic digits start at a multiple of 16. */
export function withWesternDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}
