/** Unlike `display: none`, this has the browser keep the content's styles and layout. */
export const putAway = {
  contentVisibility: 'hidden',
  visibility: 'hidden',
  height: 0,
  overflow: 'hidden',
} as const;
