const LONGEST_USER_AGENT = 400;

/** Such as "Firefox on Windows". Null when the user agent names nothing that is known. */
export async function labelOf(userAgent: string): Promise<string | null> {
  if (!userAgent) return null;
  const { default: Bowser } = await import('bowser');
  const { browser, os } = Bowser.parse(userAgent.slice(0, LONGEST_USER_AGENT));
  // For a browser that it does not know, the library gives back part of the header.
  const known = Object.values(Bowser.BROWSER_MAP).find((name) => name === browser.name);
  return [known, os.name].filter(Boolean).join(' on ') || null;
}
