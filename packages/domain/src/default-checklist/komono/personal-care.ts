import type { SubCategoryTemplate } from '../template.ts';

export const personalCare: readonly SubCategoryTemplate[] = [
  {
    key: 'komono.bathroom',
    name: 'Bathroom',
    items: [
      {
        key: 'komono.bathroom.toiletries',
        title: 'Toiletries and samples',
        tip: 'Group like with like and keep one of each open. Hygiene banks take unopened spares.',
      },
      {
        key: 'komono.bathroom.make-up',
        title: 'Make-up and perfume',
        tip: 'The open-jar symbol says how many months a product lasts once opened. Replace mascara after about three, and wash your brushes.',
      },
      {
        key: 'komono.bathroom.skin-care',
        title: 'Skin care and sun cream',
        tip: 'Let go of anything that has separated, smells different or irritates. Sun cream past its date may no longer protect you.',
      },
      {
        key: 'komono.bathroom.grooming',
        title: 'Hair and shaving things',
        tip: 'Check dryers and straighteners for damaged cables. Seal old blades in a tin, and never pierce an aerosol.',
      },
    ],
  },
  {
    key: 'komono.health',
    name: 'Health',
    items: [
      {
        key: 'komono.health.medicines',
        title: 'Medicines and vitamins',
        tip: 'Take expired or unwanted medicines to a pharmacy, and never flush them. Store the rest somewhere cool and dry, out of children’s reach.',
      },
      {
        key: 'komono.health.first-aid',
        title: 'First aid kit',
        tip: 'Check the dates on dressings and list what is missing. Used needles belong in a sharps box, which a pharmacy can advise on.',
      },
      {
        key: 'komono.health.aids',
        title: 'Glasses, lenses and health aids',
        tip: 'Keep your current glasses and one spare pair. Many opticians collect old ones, and clinics often want their crutches back.',
      },
    ],
  },
  {
    key: 'komono.linen',
    name: 'Linen',
    items: [
      {
        key: 'komono.linen.bedding',
        title: 'Sheets and pillowcases',
        tip: 'Two sets for each bed are usually enough. Fold each set into one of its own pillowcases.',
      },
      {
        key: 'komono.linen.blankets',
        title: 'Duvets, pillows and blankets',
        tip: 'Fold a pillow in half: if it stays folded, it is worn out. Store guest bedding clean, in a bag that breathes.',
      },
      {
        key: 'komono.linen.towels',
        title: 'Towels and bath mats',
        tip: 'Keep two bath towels for each person and a couple for guests. Animal shelters often take threadbare ones.',
      },
      {
        key: 'komono.linen.table',
        title: 'Tea towels and table linen',
        tip: 'Unfold each piece to check for stains and whether it fits your table. Cut worn cotton into cleaning cloths.',
      },
    ],
  },
];
