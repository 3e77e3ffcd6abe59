import type { KomonoTopic } from '../choices.ts';
import type { ItemTemplate } from './template.ts';

export interface KomonoQuestion {
  /** The keys of the starting items that a "no" rules out. */
  readonly covers: readonly string[];
  /** What a "yes" adds. Each goes into the sub-category that its key begins with. */
  readonly pieces: readonly ItemTemplate[];
}

export const komonoQuestions: Readonly<Record<KomonoTopic, KomonoQuestion>> = {
  children: {
    covers: [
      'komono.children.toys',
      'komono.children.outgrown',
      'komono.children.baby',
      'komono.children.school',
    ],
    pieces: [
      {
        key: 'komono.children.soft-toys',
        title: 'Soft toys and dressing-up clothes',
        tip: 'Line them up and let your child pick the favourites first. Agree on one basket, and keep what fits in it.',
      },
      {
        key: 'komono.children.art',
        title: 'Paints, crayons and modelling clay',
        tip: 'Throw out what has dried up and put the rest in one box that can be carried to the table. Save finished pictures for the sentimental category.',
      },
      {
        key: 'komono.children.outdoor',
        title: 'Outdoor and bath toys',
        tip: 'Look for cracks and rust, and squeeze bath toys to check for mould. A nursery may welcome the sound ones that are outgrown.',
      },
    ],
  },
  pets: {
    covers: ['komono.pets.food', 'komono.pets.gear'],
    pieces: [
      {
        key: 'komono.pets.grooming',
        title: 'Pet grooming and cleaning things',
        tip: 'Keep the brush your pet puts up with and one bottle of each product. Store them where the muddy paws come in.',
      },
      {
        key: 'komono.pets.carriers',
        title: 'Carriers, cages and tanks',
        tip: 'Try each latch, and keep one carrier for each animal within easy reach. Scrub outgrown ones before offering them to a rescue.',
      },
    ],
  },
  garden: {
    covers: ['komono.tools.garden'],
    pieces: [
      {
        key: 'komono.tools.garden-furniture',
        title: 'Garden furniture and barbecue',
        tip: 'Set it all out as if guests were coming, and see what is left over. Gas bottles go back to the supplier.',
      },
      {
        key: 'komono.tools.garden-machines',
        title: 'Mower, hoses and watering cans',
        tip: 'Start each machine and run water through each hose. Give anything broken a repair date, or let it go.',
      },
      {
        key: 'komono.tools.garden-supplies',
        title: 'Compost, canes and netting',
        tip: 'Empty the half-used bags onto the beds. Tie canes in bundles, and box up netting so that no animal gets caught in it.',
      },
    ],
  },
  garage: {
    covers: [],
    pieces: [
      {
        key: 'komono.tools.garage-bulky',
        title: 'Ladders and bulky things in the garage',
        tip: 'Choose a dry day and carry everything outside. Hang what stays on the walls, so that the floor can be swept.',
      },
      {
        key: 'komono.tools.garage-materials',
        title: 'Leftover timber, tiles and flooring',
        tip: 'Keep a few spares of what is fitted in your home now. Neighbours and reuse yards often take the rest.',
      },
      {
        key: 'komono.tools.garage-parts',
        title: 'Tyres, racks and spare parts',
        tip: 'Check that each fits a vehicle you still own. Tyre fitters and recycling centres can tell you where worn tyres go.',
      },
      {
        key: 'komono.tools.garage-repairs',
        title: 'Things waiting to be mended',
        tip: 'Ask whether you have missed each one since it broke. Book the repair today for those you have.',
      },
    ],
  },
  hobbies: {
    covers: ['komono.hobbies.crafts', 'komono.hobbies.music', 'komono.hobbies.collections'],
    pieces: [
      {
        key: 'komono.hobbies.equipment',
        title: 'Equipment for your main hobby',
        tip: 'Lay out what you used the last three times, and give that the easiest place. Then look hard at everything else.',
      },
      {
        key: 'komono.hobbies.patterns',
        title: 'Kits, patterns and instructions',
        tip: 'Keep those you would start this month if you had a free day. Unopened kits sell well, and make good presents.',
      },
      {
        key: 'komono.hobbies.past',
        title: 'Hobbies you have moved on from',
        tip: 'The pleasure they gave you stays when the gear goes. A local club will know a beginner who needs it.',
      },
    ],
  },
  office: {
    covers: [],
    pieces: [
      {
        key: 'komono.electronics.office',
        title: 'Printer, screens and keyboards',
        tip: 'Keep what you plugged in this year, and label its cable. Clear a printer’s saved settings before it leaves.',
      },
      {
        key: 'komono.stationery.desk',
        title: 'The desk top and its drawers',
        tip: 'Clear it completely, then work for a day and put back only what you fetched. The rest can live in a drawer.',
      },
      {
        key: 'komono.stationery.work',
        title: 'Binders, lanyards and things from work',
        tip: 'Return what belongs to an employer, and cut up old passes. Empty binders are welcome at schools.',
      },
    ],
  },
};
