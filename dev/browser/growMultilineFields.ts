/** A multiline field grows with its text on a phone. This makes the browser's do the same. */
export function growMultilineFields(): void {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
}
