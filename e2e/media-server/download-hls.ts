/** The URIs of a playlist's renditions, initialisation sections and whole segments. */
function listUris(playlist: string): string[] {
  const matches = playlist.matchAll(/^(?:#EXT-X-(?:MAP|MEDIA):.*URI="([^"]+)"|([^#\s].*))/gm);
  return [...matches].flatMap(([, attributeUri, lineUri]) => attributeUri ?? lineUri ?? []);
}

/** Returns the playlist at `url` and every file that it refers to, as one string. */
export async function downloadHls(url: URL): Promise<string> {
  const text = await (await fetch(url)).text();
  if (!text.startsWith('#EXTM3U')) return text;
  const files = await Promise.all(listUris(text).map((uri) => downloadHls(new URL(uri, url))));
  return [text, ...files].join('\n');
}
