import { decodeHTML } from 'entities';

const ONX_HEADER = /^name=.*\nnotes=/;
const ONX_TRAILER_LINE = /^(id|type|color|icon|style|weight|fill_color)=/;

/** onX wraps the user's notes in `key=value` lines, once more at each export. */
export function unwrapOnxNotes(description: string): string {
  if (!ONX_HEADER.test(description)) {
    return description;
  }
  const lines = description.replace(/^(name=.*\nnotes=)+/, '').split('\n');
  while (ONX_TRAILER_LINE.test(lines.at(-1) ?? '')) {
    lines.pop();
  }
  return lines.join('\n').trim();
}

/** A KML description is HTML or plain text. Line breaks survive; tags don't. */
export function convertHtmlToText(html: string): string {
  const text = html
    .replace(/<(style|script)\b[^<]*<\/\1>/gi, '')
    .replace(/<(br|\/p|\/div|\/tr|\/li|\/h\d)\b[^<>]*>\n?/gi, '\n')
    .replace(/<\/t[dh]>/gi, ' ')
    .replace(/<\/?[a-z][a-z\d]*(\s[^<>]*)?\/?>/gi, '');
  return decodeHTML(text).trim();
}
