import type { Pages } from '../texts.ts';

const RULES = `People show their homes here, mess and all. These rules keep that feeling safe. They cover posts, comments, photos, names and profiles.

## Be kind

Cheer people on. Offer advice when it is asked for. Never mock a home, or the person who lives in it.

## Keep private things private

Look at a photo before you post it. Leave out addresses, documents and other people’s faces, and never pass on what someone else has shared.

## Share what is yours

Post your own words and photos. No advertising, nothing for sale, and no posing as someone else.

## What is never allowed

We do not tolerate harassment, threats, hate, sexual content, anything that harms or exploits a child, or anything against the law.

## When a rule is broken

Choose Report in the menu of the post, comment or profile. Its author is not told who reported it. Editors can hide what was written and suspend a member from the community. A suspended member keeps their checklists and photos.

If you think an editor got it wrong, [get in touch](/pages/contact).`;

const PRIVACY = `This app shows no advertising and has no trackers. Your data is kept on your devices and on this server. The phone app leaves it out of the phone’s own backups, such as those to iCloud or Google.

## What other members cannot see

Your e-mail address, checklists, notes and item photos. Every photo loses its location and other hidden details before it is stored.

## What members can see

Your name, picture and bio, the categories you have completed, who you follow and who follows you, and your posts, comments and encouragements. They also see your goals, unless you make them private. A photo is shown to others only when you post it or make it your picture.

## Who else has access

- Guests whom you invite to a journey see its checklists, notes, item photos, sittings and bags, until they leave or you remove them. They never see your farewell album or your e-mail address.
- Editors see what is reported, held for review or hidden, and who reported it.
- The people who run this server can reach all that it stores. It is not encrypted end to end.
- Mails go through this server’s mail provider.
- If you allow notifications, they go through Apple, Google or your browser’s maker. They never hold your notes.
- If you turn the calendar on, whoever has its address, such as your calendar’s maker, can read the names and dates of your open items and bags.

## What is kept to run the service

Your time zone, language and reminder settings. For each signed-in device, its name, when it was last used and its address for notifications. Your network address, for a few hours after a sign-in, to limit abuse.

If you delete your account or change your address while you are suspended from the community, a scrambled code made from the address (a keyed hash) is kept for a year. It serves only to suspend a new account with that address from the community too. An editor can remove it.

## What you can do

In Settings you can download everything as one file, change your address, sign devices out and [delete your account](/pages/delete-account). An item or photo that you delete is erased from the server after 30 days. Whatever is erased leaves the server’s automatic backups within 28 days more. If the server cannot make new backups, it keeps its last one longer, without any deleted account.

For anything else, [get in touch](/pages/contact).`;

const DELETE_ACCOUNT = `You can delete your account in the app, or in a browser without installing anything.

1. Open [Settings](/settings), and sign in if you are asked to.
2. If you want to keep your notes and photos, download your data first.
3. Choose to delete your account, and confirm.

## What happens

At once, every device is signed out and other members stop seeing you. Within a day, and usually within minutes, your profile, checklists, notes, photos, posts and comments are removed from the server. A mail tells you when that is done.

This cannot be undone. You can use the same address for a new account straight away.

## What stays

For a year, the server keeps scrambled codes that say only that an account was deleted, so that your other devices erase their copies when they next connect. If you were suspended from the community, a scrambled code made from your address also stays for a year, and a new account with that address is suspended too. The editors’ log keeps that a decision was made, but not about whom. Your account leaves the server’s automatic backups within 28 days. Any other backup is up to the people who run it.

If you can no longer sign in, [get in touch](/pages/contact).`;

function contact(email: string | undefined): string {
  const reach = email
    ? `Write to [${email}](mailto:${email}) with a question, a problem or a request about your data.`
    : 'The people who run this server have not published an address. Ask whoever invited you.';
  return `${reach}

## About something a member wrote

Choose Report in the menu of the post, comment or profile. That goes straight to the editors. If someone is in danger, call your local emergency number first.

## About your account

Write from the address you sign in with, and never include a sign-in code or link. You can also download your data or [delete your account](/pages/delete-account) yourself.`;
}

export const pages: Pages = (contactEmail) => ({
  rules: { title: 'Community rules', markdown: RULES },
  privacy: { title: 'Privacy', markdown: PRIVACY },
  contact: { title: 'Contact', markdown: contact(contactEmail) },
  'delete-account': { title: 'Deleting your account', markdown: DELETE_ACCOUNT },
});
