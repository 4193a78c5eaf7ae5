const NAMED_ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"' };

/** Returns the text of the body of `html`, with one space between elements. */
export function readHtmlText(html = '') {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<\/?bdi>/g, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&(#?)(\w+);/g, (entity, isNumeric: string, name: string) =>
      isNumeric ? String.fromCharCode(Number(`0${name}`)) : (NAMED_ENTITIES[name] ?? entity),
    )
    .replace(/\s+/g, ' ')
    .trim();
}
