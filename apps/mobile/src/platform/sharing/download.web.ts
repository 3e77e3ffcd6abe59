export async function download(url: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: '' }).click();
}
