import type { SubCategoryTemplate } from '../template.ts';

export const leisure: readonly SubCategoryTemplate[] = [
  {
    key: 'komono.hobbies',
    name: 'Hobbies',
    items: [
      {
        key: 'komono.hobbies.media',
        title: 'Records, CDs and films',
        tip: 'Check that the right disc is in each case and that you have something to play it on. Look up rare records before giving them away.',
      },
      {
        key: 'komono.hobbies.games',
        title: 'Board games, puzzles and video games',
        tip: 'Keep those you would suggest on a wet afternoon. Count the pieces before donating, and sign out of any console you sell.',
      },
      {
        key: 'komono.hobbies.crafts',
        title: 'Art, craft and sewing supplies',
        tip: 'Give each unfinished project a date or let it go. Community groups often welcome wool, fabric and beads.',
      },
      {
        key: 'komono.hobbies.music',
        title: 'Instruments and sheet music',
        tip: 'Play each instrument for five minutes before you decide. A school or youth band can put a silent one to use.',
      },
      {
        key: 'komono.hobbies.collections',
        title: 'Collections',
        tip: 'Lay the whole collection out and choose the pieces you would display. Get a valuation before selling anything rare.',
      },
    ],
  },
  {
    key: 'komono.outings',
    name: 'Sport and travel',
    items: [
      {
        key: 'komono.outings.sport',
        title: 'Sports and fitness gear',
        tip: 'Keep the kit for what you did this past year. A helmet that has taken a knock should be thrown away, not passed on.',
      },
      {
        key: 'komono.outings.bikes',
        title: 'Bikes and scooters',
        tip: 'Pump up the tyres and try the brakes. Repair charities take outgrown bikes, and e-bike batteries need a battery collection point.',
      },
      {
        key: 'komono.outings.camping',
        title: 'Camping and picnic gear',
        tip: 'Check tents for poles, pegs and mildew, and store them dry. Gas canisters go back to the supplier or to a hazardous waste point.',
      },
      {
        key: 'komono.outings.luggage',
        title: 'Suitcases and travel things',
        tip: 'Search every pocket and try the wheels. Keep adaptors and wash bags inside the case you use most.',
      },
    ],
  },
];
