import type { SubCategoryTemplate } from '../template.ts';

export const household: readonly SubCategoryTemplate[] = [
  {
    key: 'komono.cleaning',
    name: 'Cleaning and laundry',
    items: [
      {
        key: 'komono.cleaning.products',
        title: 'Cleaning products',
        tip: 'Keep them in their own bottles, away from children, and never mix them. Unwanted bleach and oven cleaner go to a hazardous waste point.',
      },
      {
        key: 'komono.cleaning.equipment',
        title: 'Mops, brushes and cloths',
        tip: 'Replace worn heads, and drop attachments for machines you no longer own. Hang long handles on hooks so they dry.',
      },
      {
        key: 'komono.cleaning.laundry',
        title: 'Laundry things and spare hangers',
        tip: 'Keep a few more hangers than you have clothes to hang. Dry cleaners often take wire ones back.',
      },
      {
        key: 'komono.cleaning.supplies',
        title: 'Household spares and carrier bags',
        tip: 'Bring all the toilet paper, bin bags and refills together to see how long they will last. Keep only the carrier bags that fit in one of them.',
      },
    ],
  },
  {
    key: 'komono.living',
    name: 'Living spaces',
    items: [
      {
        key: 'komono.living.ornaments',
        title: 'Ornaments and pictures',
        tip: 'Clear one room’s surfaces, then put back only what you miss. Choose a wall for any picture still leaning against one.',
      },
      {
        key: 'komono.living.candles',
        title: 'Candles, vases and plant pots',
        tip: 'Keep a vase for a tall bunch and one for a short one. Store matches and lighters together, out of children’s reach.',
      },
      {
        key: 'komono.living.furnishings',
        title: 'Cushions, rugs and spare curtains',
        tip: 'Measure spare curtains against the windows you have now. Keep the cushions that are leant on, not moved aside.',
      },
      {
        key: 'komono.living.furniture',
        title: 'Spare furniture and lamps',
        tip: 'Look for pieces that only hold piles. Charities often collect, and may need the fire label on anything upholstered.',
      },
    ],
  },
  {
    key: 'komono.small-things',
    name: 'Small things',
    items: [
      {
        key: 'komono.small-things.keys',
        title: 'Keys',
        tip: 'Try each key and label those that open something. Leave your address off the label.',
      },
      {
        key: 'komono.small-things.coins',
        title: 'Coins and foreign money',
        tip: 'Put loose change straight in your wallet or take it to the bank. Many charities accept foreign and withdrawn coins.',
      },
      {
        key: 'komono.small-things.hall',
        title: 'Umbrellas and things by the door',
        tip: 'Open each umbrella and keep one sound one for each person. Leave by the door only what goes out with you most weeks.',
      },
      {
        key: 'komono.small-things.drawer',
        title: 'The odds-and-ends drawer',
        tip: 'Empty it onto a tray and send each thing to join its own kind. Small open boxes keep what remains from drifting.',
      },
    ],
  },
];
