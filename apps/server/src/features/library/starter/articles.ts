import type { CategoryKind } from '@tidy/domain';

interface StarterArticle {
  title: string;
  imageDescription: string;
  body: string;
}

export const starterArticles: Record<CategoryKind, StarterArticle> = {
  clothing: {
    title: 'Start with one pile on the bed',
    imageDescription: 'Clothes on a rail, hung from long to short, above a box of folded tops.',
    body: `Clothes come first because you already know how you feel about most of them. They are where you practise deciding, before the decisions get harder.

## Gather before you choose

Fetch every top you own: wardrobe, laundry basket, the hook behind the door. Put them on the bed. Seeing seven grey jumpers side by side settles what seeing one at a time never could.

Short of time? Gather one kind only, such as socks. A small pile that you finish is worth more than a large one that you sleep beside.

## Hold each piece

Begin with three things you love, and notice how quickly the answer comes. That is your measure for the rest. When you hesitate, ask:

- Would I be glad to find this in my suitcase?
- Does it fit the body and the days I have now?
- If it needs mending, will I do that this week?

What it cost is no reason to keep it. The money is spent either way, and someone else could be wearing it.

## Put back so that you can see

1. Fold each piece into a long strip, then into halves or thirds, until it stands by itself.
2. Stand the pieces in rows, so that nothing lies under anything else.
3. Hang coats, dresses and whatever creases, from long to short.

Shoe boxes make good dividers. Buy nothing until you know what is staying.

> Before you stop, put the leaving bags by the door and choose the day they go.`,
  },
  books: {
    title: 'A shelf with room to breathe',
    imageDescription: 'Two shelves with a few books, a plant and plenty of free space.',
    body: `A book that has stood in one place for years becomes part of the wall. So take them all down, one shelf at a time if the floor is small, and wipe the wood while it is bare.

## Decide with the cover closed

Read a page and you will be asking whether the book is good. Nearly all of them are. The question today is whether *you* want to live with it.

Pick out your lifelong favourites first and give them the best shelf. Then take the others by kind:

- **Read.** Keep those you return to or love to lend. What a book taught you stays when the book goes.
- **Unread.** Would you start it tonight? Choose a handful for the bedside, and let the library look after the rest.
- **Reference.** Check the date. Travel, health and software age quickly.
- **Cookbooks and magazines.** If you keep one for two pages, photograph the two pages.

## Leave a gap

Stop filling a shelf while your hand still fits in beside the last book. Stand everything upright in a single row, since a second row hides the first. The gap is where the next good book will go.

## Find them new readers

Ask a charity shop or school what it takes before you carry anything there. Shake each book for photos and letters, and pack small boxes, because paper is heavy. Damp or mouldy books should not be passed on.`,
  },
  papers: {
    title: 'Three homes for every paper',
    imageDescription: 'A desk with a lamp, a tray and three upright files.',
    body: `Few papers make anyone happy, so this category has a different question: **what would happen if I no longer had this?** If the answer is nothing, or that you could download it again, it can go.

Collect paper from the whole home, bags and fridge door included. Set letters and drawings aside unread. They belong to the last category.

## Sort what stays three ways

1. **To do.** Bills, forms and replies. Keep them in one upright file, in plain sight.
2. **For now.** Current policies, warranties, tax records and receipts for things you might return. Write on each the date when it can go.
3. **For good.** Certificates, deeds, wills and pension papers. Keep the originals in one folder that you could pick up in a hurry, and tell someone you trust where it is.

Resist finer filing. The fewer the places, the likelier a paper is to reach one.

## Check before you shred

How long tax and business records must be kept depends on where you live. Look it up once, on your tax authority's own site, and write the answer on the folder.

Shred anything with an account number, a signature or medical details. Most manuals are online: photograph the appliance's model label and recycle the booklet.

## Keep it that way

Open the post beside the recycling bin. Then give the to-do file a quarter of an hour on the same day each week, and each time switch one sender to paperless.`,
  },
  komono: {
    title: 'Everything else, one drawer at a time',
    imageDescription:
      'An open drawer from above, with small boxes for spoons, cables, thread and pencils.',
    body: `Komono means small things, and it is most of a home: pans, cables, towels, tools. Nobody does it in a weekend. Treat it as many little categories, each of which can be finished before dinner.

## Go by kind, not by room

Batteries live in five places, which is why you keep buying them. Choose one kind of thing, fetch it from every room, and only then decide. Start with what is yours alone, and ask before touching what is someone else's.

## A half-hour round

1. Gather one kind on a clear table.
2. Take out what is broken, dried up or out of date.
3. Of the doubles, keep the one you always reach for.
4. Give what stays one home, close to where you use it.

A tin opener need not delight you. Doing its job well is reason enough to stay.

## Make putting away the easy part

You will always fetch what you need, however awkward its place. Putting it back is what fails. So give daily things an open box between hip and shoulder height, with no lid to lift and nothing to move first.

## What must not go in the bin

- **Batteries and electricals** go to a collection point. Wipe phones and computers first.
- **Medicines** go back to a pharmacy.
- **Paint and garden chemicals** need your local hazardous waste service.

> For cables that fit nothing: one bag, dated three months from now. Whatever is still in it on that day can go.`,
  },
  sentimental: {
    title: 'Keeping what you want to remember',
    imageDescription: 'Framed pictures above a keepsake box of letters and a vase with a sprig.',
    body: `These things come last because they are the hardest, and by now you have made hundreds of decisions. Choose a quiet day, set an hour aside, and stop sooner if you need to. If a loss is recent, close the box. It can wait.

## Choose the best, not the rest

Looking for what to throw away hurts. Look for what you would save first. One cup can stand for a grandmother's whole dinner service, and you will see it more often.

- **Photos.** Lay them out by year and keep a few from each occasion. Write the names on the back while someone still knows them.
- **Letters and cards.** Keep those in which you can hear the writer's voice.
- **Children's work.** Let them pick their favourites, and photograph them holding the others.
- **Gifts.** The kindness reached you on the day. You do not owe the object a shelf.

## When it is hard to let go

Take a picture, and write two lines about why the thing mattered. Often the story was what you were keeping. Offer heirlooms to the family with a date to answer by, and accept a no.

If you still want it, keep it, and feel no guilt.

## Give it a place in your day

Frame the drawing. Wear the watch. Put the rest in one box that you like the look of, somewhere dry and within reach, and open it once in a while.`,
  },
};
