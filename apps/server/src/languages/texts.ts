import type { CategoryKind, Destination, PageName } from '@tidy/domain';

export interface Note {
  title: string;
  body: string;
}

/** What each language must say. A `count` that is named `several` is always above one. */
export interface Texts {
  categories: Record<CategoryKind, string>;
  push: {
    someone: string;
    due: (count: number, step: string) => Note;
    overdue: (count: number, step: string) => Note;
    overdueUnnamed: (count: number) => Note;
    bagsDue: (several: number) => Note;
    bagsOverdue: (several: number) => Note;
    /** For each of these, a bag without a label has the empty string. */
    bagDue: (label: string) => Note;
    bagOverdue: (label: string) => Note;
    notSure: (label: string) => Note;
    unsold: (label: string) => Note;
    encouraged: (name: string) => Note;
    commented: (name: string) => string;
    followed: (name: string) => Note;
    /** `name` is the latest member, and `others` counts the rest. */
    gathered: (several: number, name: string, others: number) => Note;
    joined: (name: string) => string;
    joinedToHelp: string;
    joinedToWatch: string;
    news: string;
    postHidden: string;
    commentHidden: string;
    seeRules: string;
  };
  calendar: {
    name: string;
    start: string;
    item: (title: string) => string;
    items: (category: string, several: number) => string;
    errands: Record<Destination, string>;
    bag: (errand: string, label: string) => string;
    unlabelledBag: string;
    unlabelledBox: string;
    bags: (several: number) => string;
    more: (count: number) => string;
  };
  frame: { motto: string; unsubscribe: string; openApp: string };
  signIn: Note & {
    subject: (code: string) => string;
    button: string;
    small: (minutes: number) => string;
  };
  newAddress: Note & { small: (minutes: number) => string };
  addressChanged: {
    title: string;
    body: (address: string) => string;
    advice: string;
    button: string;
  };
  deleted: Note & { thanks: string; small: string };
  weekly: {
    title: string;
    done: (name: string, count: number) => string;
    paused: (name: string) => string;
    finished: (name: string) => string;
    quiet: (name: string) => string;
    nextStep: string;
    openItem: string;
    replies: (count: number) => string;
    openPost: string;
    allReplies: string;
    small: string;
    stop: Note;
    stopped: Note;
  };
}

/** The title and Markdown of each page that the operator has not replaced. */
export type Pages = (
  contactEmail: string | undefined,
) => Record<PageName, { title: string; markdown: string }>;
