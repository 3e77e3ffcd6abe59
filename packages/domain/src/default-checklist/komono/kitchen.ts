import type { SubCategoryTemplate } from '../template.ts';

export const kitchen: readonly SubCategoryTemplate[] = [
  {
    key: 'komono.kitchenware',
    name: 'Kitchenware',
    items: [
      {
        key: 'komono.kitchenware.crockery',
        title: 'Plates and bowls',
        tip: 'Count how many people you really feed at once. Let chipped pieces go, and bring the best set into daily use.',
      },
      {
        key: 'komono.kitchenware.cups',
        title: 'Mugs, glasses and bottles',
        tip: 'Keep the mugs you reach for first, plus a few for guests. Drinking glasses melt differently from jars, so keep them out of the bottle bank.',
      },
      {
        key: 'komono.kitchenware.utensils',
        title: 'Cutlery, knives and utensils',
        tip: 'Tip the drawers out and keep the best of each kind. Wrap unwanted knives in card and tape, and ask where to hand them in.',
      },
      {
        key: 'komono.kitchenware.pans',
        title: 'Pots and pans',
        tip: 'Match each pan with its lid, and retire any with a flaking coating. Keep the everyday ones within reach of the hob.',
      },
      {
        key: 'komono.kitchenware.baking',
        title: 'Baking tins and oven dishes',
        tip: 'Keep the sizes your usual recipes call for. Trays and boards are easier to pull out when they stand on edge.',
      },
      {
        key: 'komono.kitchenware.appliances',
        title: 'Small kitchen appliances',
        tip: 'Only what you use most days needs a place on the worktop. Pass the unused ones on with all their attachments.',
      },
      {
        key: 'komono.kitchenware.containers',
        title: 'Food containers and wraps',
        tip: 'Put a lid on every tub and recycle the leftovers of both. Nest the tubs and stand the lids beside them.',
      },
    ],
  },
  {
    key: 'komono.food',
    name: 'Food and drink',
    items: [
      {
        key: 'komono.food.cupboard',
        title: 'Tins, packets and dry goods',
        tip: 'Put the shortest dates at the front. Food banks take unopened, in-date food that you will not eat.',
      },
      {
        key: 'komono.food.spices',
        title: 'Spices, oils and sauces',
        tip: 'Rub a pinch and sniff: a spice with no smell adds no taste. Keep the rest away from heat and light.',
      },
      {
        key: 'komono.food.fridge',
        title: 'Fridge',
        tip: 'Clear and wipe one shelf at a time so the food stays cold. Throw out anything past its use-by date.',
      },
      {
        key: 'komono.food.freezer',
        title: 'Freezer',
        tip: 'Move everything to a cool bag while you sort. Label and date what goes back, and plan a meal around the oldest.',
      },
      {
        key: 'komono.food.drinks',
        title: 'Tea, coffee and other drinks',
        tip: 'Keep them beside the kettle or the glasses. Offer the unopened ones that nobody chooses to a neighbour.',
      },
    ],
  },
];
