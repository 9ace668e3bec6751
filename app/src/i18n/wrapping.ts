export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
