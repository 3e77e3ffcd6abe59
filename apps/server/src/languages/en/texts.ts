import { pluralIn } from '../plural.ts';
import type { Texts } from '../texts.ts';

const plural = pluralIn('en');
const named = (label: string, otherwise: string): string => (label ? `“${label}”` : otherwise);
const TAKE_ONE = 'Take one along on your next trip out.';
const takeAlong = (label: string): string =>
  `${named(label, 'Your bag')} can go along on your next trip out.`;

export const texts: Texts = {
  categories: {
    clothing: 'Clothing',
    books: 'Books',
    papers: 'Papers',
    komono: 'Komono',
    sentimental: 'Sentimental',
  },
  push: {
    someone: 'Someone',
    due: (count, step) => ({
      title: plural(count, { one: 'One small step today', other: '# items are planned for today' }),
      body:
        count === 1
          ? `“${step}” is next. Start by gathering it in one spot.`
          : `Start with “${step}”. One is plenty for a beginning.`,
    }),
    overdue: (count, step) => ({
      title: 'Pick up where you left off',
      body:
        count === 1
          ? `“${step}” is waiting for you. Ten minutes is a good start.`
          : `${count} items are waiting, and there is no rush. Give “${step}” ten minutes.`,
    }),
    overdueUnnamed: (count) => ({
      title: 'Pick up where you left off',
      body: `${count === 1 ? 'One item is' : `${count} items are`} waiting, and there is no rush.`,
    }),
    bagsDue: (several) => ({ title: `${several} bags are ready to leave`, body: TAKE_ONE }),
    bagsOverdue: (several) => ({ title: `${several} bags are still by the door`, body: TAKE_ONE }),
    bagDue: (label) => ({ title: 'Ready to leave today', body: takeAlong(label) }),
    bagOverdue: (label) => ({ title: 'Still by the door', body: takeAlong(label) }),
    notSure: (label) => ({
      title: 'Time for another look',
      body: `${named(label, 'Your “not sure” box')} has had its time. Did you miss anything in it?`,
    }),
    unsold: (label) => ({
      title: 'Not sold yet?',
      body: `${named(label, 'What is left')} could be donated instead.`,
    }),
    encouraged: (name) => ({
      title: `${name} encouraged your post`,
      body: 'Your progress is being noticed. Keep going.',
    }),
    commented: (name) => `${name} commented on your post`,
    followed: (name) => ({
      title: `${name} started following you`,
      body: 'See how their tidying is going.',
    }),
    gathered: (several, name, others) => ({
      title: `${several} more responses in the community`,
      body:
        others === 0
          ? `From ${name}`
          : `From ${name} and ${plural(others, { one: '# other member', other: '# other members' })}`,
    }),
    joined: (name) => `${name} joined your journey`,
    joinedToHelp: 'You can now tidy together.',
    joinedToWatch: 'They can now follow along.',
    news: 'New in the library',
    postHidden: 'An editor has hidden your post',
    commentHidden: 'An editor has hidden your comment',
    seeRules: 'Other members can no longer see it. The community rules say how to object.',
  },
  calendar: {
    name: 'Home tidying',
    start: 'Your tidying journey starts',
    item: (title) => `Tidy: ${title}`,
    items: (category, several) => `Tidy ${category}: ${several} items`,
    errands: {
      donate: 'Donate',
      sell: 'Sell or donate',
      give: 'Give away',
      recycle: 'Recycle',
      bin: 'Take to the bin',
      notSure: 'Look again',
    },
    bag: (errand, label) => `${errand}: ${label}`,
    unlabelledBag: 'one bag',
    unlabelledBox: 'the “not sure” box',
    bags: (several) => `Out the door: ${several} bags`,
    more: (count) => `and ${count} more`,
  },
  frame: { motto: 'One category at a time.', unsubscribe: 'Unsubscribe', openApp: 'Open the app' },
  signIn: {
    subject: (code) => `${code} is your sign-in code`,
    title: 'Sign in',
    body: 'Type this code where you asked for it.',
    button: 'Or sign in on this device',
    small: (minutes) =>
      `Either works once, within ${minutes} minutes. If you did not ask for this mail, you can ignore it.`,
  },
  newAddress: {
    title: 'Confirm your new address',
    body: 'Type this code in the app to sign in with this address from now on.',
    small: (minutes) =>
      `It works for ${minutes} minutes. If you did not ask for it, give it to nobody, and nothing changes.`,
  },
  addressChanged: {
    title: 'Your address was changed',
    body: (address) =>
      `Your account now signs in with ${address}, and no longer with this address.`,
    advice:
      'If that was you, there is nothing to do. If not, tell the people who run this server straight away.',
    button: 'Get in touch',
  },
  deleted: {
    title: 'Your account has been deleted',
    body: 'Your profile, checklists, notes, photos, posts and comments have been removed from the server. This is our last mail to you.',
    thanks: 'Thank you for tidying with us. You are welcome to begin again any time.',
    small: 'The last automatic backup of them expires within 28 days.',
  },
  weekly: {
    title: 'Your week of tidying',
    done: (name, count) =>
      `Well done, ${name}. You finished ${plural(count, { one: '# item', other: '# items' })} this week.`,
    paused: (name) => `Your plan is paused, ${name}. It will wait for you.`,
    finished: (name) => `Your whole home is done, ${name}. Enjoy it.`,
    quiet: (name) =>
      `A quiet week, ${name}, and that is fine. One small step is enough to begin again.`,
    nextStep: 'Your next small step',
    openItem: 'Open this item',
    replies: (count) =>
      plural(count, { one: 'A reply to your post', other: '# replies to your posts' }),
    openPost: 'Open the post',
    allReplies: 'See all replies',
    small: 'You get this because you switched on the weekly mail in Settings.',
    stop: {
      title: 'Stop the weekly mail?',
      body: 'Your account, your reminders and your sign-in mails stay as they are.',
    },
    stopped: {
      title: 'You are unsubscribed',
      body: 'The weekly mail is off. You can switch it on again in Settings.',
    },
  },
};
