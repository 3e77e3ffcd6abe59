/** Only a browser tab has a title. */
export function PageTitle(_props: { title: string }): null {
  return null;
}
