import type { SubCategoryTemplate } from './template.ts';

export const books: readonly SubCategoryTemplate[] = [
  {
    key: 'books.read',
    name: 'Read',
    items: [
      {
        key: 'books.read.fiction',
        title: 'Novels and poetry',
        tip: 'Take them all off the shelf, and try not to start reading. Keep those you would reread or press into a friend’s hands.',
      },
      {
        key: 'books.read.non-fiction',
        title: 'Non-fiction you have finished',
        tip: 'If you are keeping a book for one passage, copy the passage out. Shake each book for notes and tickets before it goes.',
      },
      {
        key: 'books.read.children',
        title: 'Children’s books',
        tip: 'Let children pick their own favourites, and shelve those at their height. Schools and nurseries often welcome the outgrown ones.',
      },
    ],
  },
  {
    key: 'books.unread',
    name: 'Unread',
    items: [
      {
        key: 'books.unread.waiting',
        title: 'Books waiting to be read',
        tip: 'Ask whether you would buy it again today. Put the few you are eager for by the bed or your reading chair.',
      },
      {
        key: 'books.unread.half-read',
        title: 'Half-read books',
        tip: 'You are allowed to stop. If the bookmark has not moved in a year, take it out and pass the book on.',
      },
      {
        key: 'books.unread.borrowed',
        title: 'Borrowed books and gifts',
        tip: 'Label each borrowed book with its owner and arrange its return. A gift does not oblige you to read it.',
      },
    ],
  },
  {
    key: 'books.reference',
    name: 'Reference',
    items: [
      {
        key: 'books.reference.cookbooks',
        title: 'Cookbooks',
        tip: 'Splashed pages show which ones you cook from. Where you use only a recipe or two, copy them out.',
      },
      {
        key: 'books.reference.study',
        title: 'Textbooks and work books',
        tip: 'Law, medicine and computing date quickly, so check the edition. Sell recent textbooks just before term starts.',
      },
      {
        key: 'books.reference.guides',
        title: 'Dictionaries, guides and maps',
        tip: 'Keep the ones you reach for before your phone. Old travel guides have the wrong prices and opening hours.',
      },
    ],
  },
  {
    key: 'books.magazines',
    name: 'Magazines',
    items: [
      {
        key: 'books.magazines.issues',
        title: 'Magazines and newspapers',
        tip: 'Keep the latest issue and any article you mean to use. If copies are still in their wrappers, cancel the subscription.',
      },
      {
        key: 'books.magazines.catalogues',
        title: 'Catalogues and brochures',
        tip: 'Tear off the address label and recycle them. Ask each sender to take you off the list as you go.',
      },
    ],
  },
  {
    key: 'books.visual',
    name: 'Visual',
    items: [
      {
        key: 'books.visual.art',
        title: 'Art and photography books',
        tip: 'Keep those you still open for pleasure, and put one out on a table. Very large books last longer lying flat.',
      },
      {
        key: 'books.visual.comics',
        title: 'Comics and graphic novels',
        tip: 'Decide on a series as a whole, since full sets are easier to sell or give away. Store them upright, out of the sun.',
      },
    ],
  },
];
