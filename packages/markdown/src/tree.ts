/** All that an article can hold. Every string is plain text, to be shown as it is. */
export type Inline =
  | { readonly type: 'text' | 'code'; readonly text: string }
  | { readonly type: 'strong' | 'emphasis' | 'strike'; readonly children: readonly Inline[] }
  /** `href` is an https or mailto address, or a route of the app, which starts with a slash. */
  | { readonly type: 'link'; readonly href: string; readonly children: readonly Inline[] };

export type Block =
  | { readonly type: 'paragraph'; readonly children: readonly Inline[] }
  /** The article's title is level 1. */
  | { readonly type: 'heading'; readonly level: 2 | 3; readonly children: readonly Inline[] }
  /** `start` is the first item's number, or null for bullets. */
  | {
      readonly type: 'list';
      readonly start: number | null;
      readonly items: readonly (readonly Block[])[];
    }
  | { readonly type: 'quote'; readonly blocks: readonly Block[] }
  | { readonly type: 'code'; readonly text: string }
  | { readonly type: 'rule' };
