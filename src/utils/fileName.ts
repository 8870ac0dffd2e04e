/** Null for the opaque ids that Android's providers often put there. */
export function getFileNameFromUrl(url: string): string | null {
  try {
    return /[^/:]+\.[a-z]{3}$/i.exec(decodeURIComponent(url))?.[0] ?? null;
  } catch {
    return null;
  }
}

/** Removes the characters that a file system or a URL reserves. */
export function toSafeFileName(title: string): string {
  // eslint-disable-next-line no-control-regex
  return title.replace(/[\u0000-\u001f"#%*./:<>?\\|\s]+/g, ' ').trim();
}
