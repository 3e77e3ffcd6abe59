import type { SubCategoryTemplate } from '../template.ts';

export const storage: readonly SubCategoryTemplate[] = [
  {
    key: 'komono.tools',
    name: 'Tools and garden',
    items: [
      {
        key: 'komono.tools.tools',
        title: 'Hand and power tools',
        tip: 'Keep the best of each kind, with its bits and charger. A tool library can take the ones you needed only once.',
      },
      {
        key: 'komono.tools.hardware',
        title: 'Screws, fittings and offcuts',
        tip: 'Sort them by type into clear jars. Keep spare parts only for furniture you still own, and label them.',
      },
      {
        key: 'komono.tools.paint',
        title: 'Paint, glue and solvents',
        tip: 'Note each colour and its room, and keep a little for touching up. Take the rest to a reuse scheme or hazardous waste point, never the drain.',
      },
      {
        key: 'komono.tools.garden',
        title: 'Garden tools, pots and seeds',
        tip: 'Clean the tools you keep and give spare pots to a community garden. Old weedkiller is hazardous waste, so leave it in its own container.',
      },
      {
        key: 'komono.tools.car',
        title: 'Car and car care',
        tip: 'Empty the boot, glovebox and door pockets, then put the safety kit back. Old oil and antifreeze go to a recycling centre.',
      },
    ],
  },
  {
    key: 'komono.storage',
    name: 'Storage',
    items: [
      {
        key: 'komono.storage.decorations',
        title: 'Seasonal decorations',
        tip: 'Test the lights, and let go of whatever stayed in the box last time. Pack one labelled box for each occasion.',
      },
      {
        key: 'komono.storage.emergency',
        title: 'Torches and emergency supplies',
        tip: 'Try each torch, replace old water and food, and test the smoke alarms while you are at it. Keep the kit where you can find it in the dark.',
      },
      {
        key: 'komono.storage.packaging',
        title: 'Empty boxes and packaging',
        tip: 'Flatten any box whose return period has passed. Small, sturdy ones make good drawer dividers.',
      },
      {
        key: 'komono.storage.loft',
        title: 'Boxes in the loft, cellar or shed',
        tip: 'Bring out one box at a time and sort it in good light. Label the side of any that goes back, and set keepsakes aside for later.',
      },
      {
        key: 'komono.storage.others',
        title: 'Things that belong to other people',
        tip: 'Send each owner a photo and agree a day for collection. Leave the deciding to them.',
      },
      {
        key: 'komono.storage.containers',
        title: 'Spare baskets and storage boxes',
        tip: 'Leave these until last, when you know what needs a home. Use what you have before buying more.',
      },
    ],
  },
];
