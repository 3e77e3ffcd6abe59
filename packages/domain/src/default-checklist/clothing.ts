import type { SubCategoryTemplate } from './template.ts';

export const clothing: readonly SubCategoryTemplate[] = [
  {
    key: 'clothing.wardrobe',
    name: 'Wardrobe',
    items: [
      {
        key: 'clothing.wardrobe.tops',
        title: 'Tops and shirts',
        tip: 'Fetch every top in the house, laundry basket included, and make one pile. Pick your three favourites first, then hold the rest to that standard.',
      },
      {
        key: 'clothing.wardrobe.knitwear',
        title: 'Jumpers and cardigans',
        tip: 'Check cuffs and underarms for moth holes and wear. Fold the ones you keep, as hangers stretch the shoulders.',
      },
      {
        key: 'clothing.wardrobe.bottoms',
        title: 'Trousers, skirts and shorts',
        tip: 'Try on any pair you are unsure of and sit down in it. Keep what is comfortable on the body you have today.',
      },
      {
        key: 'clothing.wardrobe.dresses',
        title: 'Dresses, suits and occasion wear',
        tip: 'Ask whether you would choose it if the invitation came tomorrow. Take off any dry cleaner’s plastic, which traps damp.',
      },
      {
        key: 'clothing.wardrobe.coats',
        title: 'Coats and jackets',
        tip: 'Look in the hall and the car too, and empty every pocket. Shelters are often glad of a clean, warm coat.',
      },
      {
        key: 'clothing.wardrobe.underwear',
        title: 'Underwear, socks and tights',
        tip: 'Odd socks and tired elastic go in a bag for textile recycling. Stand the rest upright in shoeboxes so you can see it all.',
      },
      {
        key: 'clothing.wardrobe.sportswear',
        title: 'Nightwear, sportswear and swimwear',
        tip: 'Keep enough to last from one wash to the next. A top you no longer like will not improve by becoming pyjamas.',
      },
      {
        key: 'clothing.wardrobe.bags',
        title: 'Bags and purses',
        tip: 'Empty each one and test its zips and straps. Store small bags inside large ones, with the handles showing.',
      },
      {
        key: 'clothing.wardrobe.accessories',
        title: 'Scarves, belts, hats and jewellery',
        tip: 'Pair up gloves and earrings, and untangle chains before you decide. Inherited pieces can wait for the sentimental category.',
      },
      {
        key: 'clothing.wardrobe.shoes',
        title: 'Shoes and boots',
        tip: 'Line them up by type and let go of any that hurt. Tie pairs together for donating, and put repairs by the door.',
      },
    ],
  },
];
