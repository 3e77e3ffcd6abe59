import type { SubCategoryTemplate } from './template.ts';

export const sentimental: readonly SubCategoryTemplate[] = [
  {
    key: 'sentimental.keepsakes',
    name: 'Keepsakes',
    items: [
      {
        key: 'sentimental.keepsakes.souvenirs',
        title: 'Souvenirs and tickets',
        tip: 'Start here, as these tend to be the easiest. Keep the ones that bring back a particular day.',
      },
      {
        key: 'sentimental.keepsakes.gifts',
        title: 'Gifts you have kept',
        tip: 'The kindness was in the giving, and you keep that either way. Hold on to those you would have chosen yourself.',
      },
      {
        key: 'sentimental.keepsakes.school',
        title: 'School things, awards and trophies',
        tip: 'Choose one or two that stand for each stage of your life. Photograph the others together before they go.',
      },
      {
        key: 'sentimental.keepsakes.clothes',
        title: 'Clothes with a story',
        tip: 'Keep the most precious clean and wrapped in acid-free tissue. A square of fabric can hold the memory as well as the whole garment.',
      },
      {
        key: 'sentimental.keepsakes.children',
        title: 'Children’s art and baby keepsakes',
        tip: 'Give each child one box and choose together. Write their name and age on the back of each picture.',
      },
      {
        key: 'sentimental.keepsakes.heirlooms',
        title: 'Heirlooms and inherited things',
        tip: 'Take your time, and ask a friend to sit with you if it is hard. Offer things to relatives first, and write down the story of what you keep.',
      },
    ],
  },
  {
    key: 'sentimental.words',
    name: 'Letters and diaries',
    items: [
      {
        key: 'sentimental.words.cards',
        title: 'Greetings cards and postcards',
        tip: 'Keep the ones with a real message inside. Those with only a signature have done their job.',
      },
      {
        key: 'sentimental.words.letters',
        title: 'Letters',
        tip: 'Sort them by sender, and keep those that do you good to read. You need not reopen the painful ones to let them go.',
      },
      {
        key: 'sentimental.words.diaries',
        title: 'Diaries and journals',
        tip: 'Think about whether you will reread them and who else might. Shred any that you want to stay private.',
      },
    ],
  },
  {
    key: 'sentimental.pictures',
    name: 'Photographs and recordings',
    items: [
      {
        key: 'sentimental.pictures.recordings',
        title: 'Home videos and tapes',
        tip: 'Tape decays, so have the ones you care about copied soon. Play the copy through before parting with the original.',
      },
      {
        key: 'sentimental.pictures.prints',
        title: 'Loose photographs',
        tip: 'Lay them out by year and keep the best few of each occasion. Pencil names and dates on the back.',
      },
      {
        key: 'sentimental.pictures.albums',
        title: 'Albums and framed photographs',
        tip: 'Move prints out of sticky pages, which damage them, and scan any that cannot be replaced. Put a favourite where you will see it daily.',
      },
    ],
  },
];
