import type { SubCategoryTemplate } from './template.ts';

export const papers: readonly SubCategoryTemplate[] = [
  {
    key: 'papers.everyday',
    name: 'Everyday papers',
    items: [
      {
        key: 'papers.everyday.post',
        title: 'Post and loose papers',
        tip: 'Gather them from worktops, bags and the fridge door, and open every envelope. Shred what shows your details and recycle the rest.',
      },
      {
        key: 'papers.everyday.pending',
        title: 'Forms and bills to deal with',
        tip: 'Do the two-minute ones now. Give the others a single tray, with the nearest deadline on top.',
      },
      {
        key: 'papers.everyday.receipts',
        title: 'Receipts, vouchers and cards',
        tip: 'Keep receipts only for returns, guarantees, expenses or tax, and photograph them before they fade. Put live vouchers in your wallet.',
      },
      {
        key: 'papers.everyday.manuals',
        title: 'Manuals and warranties',
        tip: 'Most manuals are on the maker’s website. Keep warranties that are still running in one folder, each with its receipt.',
      },
      {
        key: 'papers.everyday.notes',
        title: 'Course notes and work papers',
        tip: 'Keep certificates and any notes you have used this year. Confidential work papers go back to your employer.',
      },
    ],
  },
  {
    key: 'papers.records',
    name: 'Records',
    items: [
      {
        key: 'papers.records.identity',
        title: 'Passports, certificates and wills',
        tip: 'Keep the originals together, safe from fire and water, and tell someone you trust where they are. Note the expiry dates.',
      },
      {
        key: 'papers.records.tax',
        title: 'Tax records and payslips',
        tip: 'Check how many years your tax authority requires before shredding anything. File by year, and write on each folder when it can go.',
      },
      {
        key: 'papers.records.banking',
        title: 'Bank, loan and pension papers',
        tip: 'Keep agreements, pension records and proof that a debt was paid off. Shred statements you can download and do not need for tax.',
      },
      {
        key: 'papers.records.home',
        title: 'Home, car and insurance papers',
        tip: 'Keep deeds, leases, building approvals and service histories while they apply. Hold on to an old policy if a claim is still possible.',
      },
      {
        key: 'papers.records.health',
        title: 'Medical records',
        tip: 'Make one folder for each person, with vaccinations, diagnoses and test results. Shred letters about appointments that have passed.',
      },
    ],
  },
];
