import type { SubCategoryTemplate } from '../template.ts';

export const family: readonly SubCategoryTemplate[] = [
  {
    key: 'komono.children',
    name: 'Children',
    items: [
      {
        key: 'komono.children.toys',
        title: 'Toys',
        tip: 'Sort with your child, a boxful at a time, and let them choose what stays. Low, open boxes make putting away easy.',
      },
      {
        key: 'komono.children.outgrown',
        title: 'Outgrown clothes and uniform',
        tip: 'Keep the best for a younger child in boxes marked by size. Many schools run a uniform swap.',
      },
      {
        key: 'komono.children.baby',
        title: 'Baby equipment',
        tip: 'Check for recalls before passing anything on. A car seat that has expired or been in a crash must not be used again.',
      },
      {
        key: 'komono.children.school',
        title: 'School bags and supplies',
        tip: 'Empty the bags together and check them against this year’s list. Give each child a hook they can reach.',
      },
    ],
  },
  {
    key: 'komono.pets',
    name: 'Pets',
    items: [
      {
        key: 'komono.pets.food',
        title: 'Pet food and medicines',
        tip: 'Check the dates and keep dry food sealed. Take old medicines and flea treatments back to the vet.',
      },
      {
        key: 'komono.pets.gear',
        title: 'Pet beds, leads and toys',
        tip: 'Throw out toys with loose parts and leads that have frayed. Wash what your pet ignores and offer it to a shelter.',
      },
    ],
  },
];
