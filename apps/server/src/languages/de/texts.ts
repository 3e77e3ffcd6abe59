import { pluralIn } from '../plural.ts';
import type { Texts } from '../texts.ts';

const plural = pluralIn('de');
const named = (label: string, otherwise: string): string => (label ? `„${label}“` : otherwise);
const TAKE_ONE = 'Nimm eine mit, wenn du das nächste Mal rausgehst.';
const takeAlong = (label: string): string =>
  `Nimm ${named(label, 'deine Tüte')} mit, wenn du das nächste Mal rausgehst.`;

export const texts: Texts = {
  categories: {
    clothing: 'Kleidung',
    books: 'Bücher',
    papers: 'Papiere',
    komono: 'Komono',
    sentimental: 'Erinnerungsstücke',
  },
  push: {
    someone: 'Jemand',
    due: (count, step) => ({
      title: plural(count, {
        one: 'Heute ein kleiner Schritt',
        other: 'Für heute sind # Aufgaben geplant',
      }),
      body:
        count === 1
          ? `Als Nächstes kommt „${step}“. Trag zuerst alles an einem Ort zusammen.`
          : `Fang mit „${step}“ an. Eine reicht für den Anfang.`,
    }),
    overdue: (count, step) => ({
      title: 'Mach weiter, wo du aufgehört hast',
      body:
        count === 1
          ? `„${step}“ wartet auf dich. Zehn Minuten sind ein guter Anfang.`
          : `${count} Aufgaben warten, und es eilt nicht. Nimm dir zehn Minuten für „${step}“.`,
    }),
    overdueUnnamed: (count) => ({
      title: 'Mach weiter, wo du aufgehört hast',
      body: `${count === 1 ? 'Eine Aufgabe wartet' : `${count} Aufgaben warten`}, und es eilt nicht.`,
    }),
    bagsDue: (several) => ({ title: `${several} Tüten können aus dem Haus`, body: TAKE_ONE }),
    bagsOverdue: (several) => ({
      title: `${several} Tüten stehen noch an der Tür`,
      body: TAKE_ONE,
    }),
    bagDue: (label) => ({ title: 'Kann heute aus dem Haus', body: takeAlong(label) }),
    bagOverdue: (label) => ({ title: 'Steht noch an der Tür', body: takeAlong(label) }),
    notSure: (label) => ({
      title: 'Zeit für einen zweiten Blick',
      body: `${named(label, 'Deine Vielleicht-Kiste')} hat lange genug gewartet. Hast du etwas daraus vermisst?`,
    }),
    unsold: (label) => ({
      title: 'Noch nicht verkauft?',
      body: `Du könntest ${named(label, 'den Rest')} auch spenden.`,
    }),
    encouraged: (name) => ({
      title: `${name} macht dir Mut`,
      body: 'Dein Fortschritt fällt auf. Bleib dran.',
    }),
    commented: (name) => `${name} hat deinen Beitrag kommentiert`,
    followed: (name) => ({
      title: `${name} folgt dir jetzt`,
      body: 'Schau doch mal im Profil vorbei.',
    }),
    gathered: (several, name, others) => ({
      title: `${several} weitere Reaktionen in der Community`,
      body:
        others === 0
          ? `Von ${name}`
          : `Von ${name} und ${plural(others, { one: 'einem weiteren Mitglied', other: '# weiteren Mitgliedern' })}`,
    }),
    joined: (name) => `${name} ist deiner Reise beigetreten`,
    joinedToHelp: 'Ihr könnt jetzt gemeinsam aufräumen.',
    joinedToWatch: 'Dein Gast kann jetzt zuschauen, wie es vorangeht.',
    news: 'Neu in der Bibliothek',
    postHidden: 'Die Redaktion hat deinen Beitrag ausgeblendet',
    commentHidden: 'Die Redaktion hat deinen Kommentar ausgeblendet',
    seeRules:
      'Andere Mitglieder sehen ihn nicht mehr. Wie du widersprechen kannst, steht in den Community-Regeln.',
  },
  calendar: {
    name: 'Zuhause aufräumen',
    start: 'Deine Aufräumreise beginnt',
    item: (title) => `Aufräumen: ${title}`,
    items: (category, several) => `${category} aufräumen: ${several} Aufgaben`,
    errands: {
      donate: 'Spenden',
      sell: 'Verkaufen oder spenden',
      give: 'Verschenken',
      recycle: 'Recyceln',
      bin: 'Wegwerfen',
      notSure: 'Noch einmal ansehen',
    },
    bag: (errand, label) => `${errand}: ${label}`,
    unlabelledBag: 'eine Tüte',
    unlabelledBox: 'die Vielleicht-Kiste',
    bags: (several) => `Aus dem Haus: ${several} Tüten`,
    more: (count) => `und ${count} weitere`,
  },
  frame: {
    motto: 'Eine Kategorie nach der anderen.',
    unsubscribe: 'Abbestellen',
    openApp: 'App öffnen',
  },
  signIn: {
    subject: (code) => `${code} ist dein Anmeldecode`,
    title: 'Anmelden',
    body: 'Gib diesen Code dort ein, wo du ihn angefordert hast.',
    button: 'Oder auf diesem Gerät anmelden',
    small: (minutes) =>
      `Du kannst den Code oder den Link einmal verwenden, innerhalb von ${minutes} Minuten. Wenn du diese E-Mail nicht angefordert hast, kannst du sie ignorieren.`,
  },
  newAddress: {
    title: 'Bestätige deine neue Adresse',
    body: 'Gib diesen Code in der App ein, um dich künftig mit dieser Adresse anzumelden.',
    small: (minutes) =>
      `Er gilt ${minutes} Minuten. Wenn du ihn nicht angefordert hast, gib ihn niemandem, dann ändert sich nichts.`,
  },
  addressChanged: {
    title: 'Deine Adresse wurde geändert',
    body: (address) => `Du meldest dich jetzt mit ${address} an, nicht mehr mit dieser Adresse.`,
    advice:
      'Wenn du das warst, ist nichts zu tun. Wenn nicht, sag sofort den Leuten Bescheid, die diesen Server betreiben.',
    button: 'Kontakt aufnehmen',
  },
  deleted: {
    title: 'Dein Konto wurde gelöscht',
    body: 'Dein Profil, deine Checklisten, Notizen, Fotos, Beiträge und Kommentare wurden vom Server entfernt. Dies ist unsere letzte E-Mail an dich.',
    thanks: 'Danke, dass du mit uns aufgeräumt hast. Du kannst jederzeit neu anfangen.',
    small: 'Die letzte automatische Sicherung davon verfällt innerhalb von 28 Tagen.',
  },
  weekly: {
    title: 'Deine Aufräumwoche',
    done: (name, count) =>
      `Gut gemacht, ${name}. Diese Woche hast du ${plural(count, { one: '# Aufgabe', other: '# Aufgaben' })} erledigt.`,
    paused: (name) => `Dein Plan pausiert, ${name}. Er wartet auf dich.`,
    finished: (name) => `Dein ganzes Zuhause ist geschafft, ${name}. Genieß es.`,
    quiet: (name) =>
      `Eine ruhige Woche, ${name}, und das ist in Ordnung. Ein kleiner Schritt genügt für einen neuen Anfang.`,
    nextStep: 'Dein nächster kleiner Schritt',
    openItem: 'Diese Aufgabe öffnen',
    replies: (count) =>
      plural(count, {
        one: 'Eine Antwort auf deinen Beitrag',
        other: '# Antworten auf deine Beiträge',
      }),
    openPost: 'Beitrag öffnen',
    allReplies: 'Alle Antworten ansehen',
    small:
      'Du bekommst diese E-Mail, weil du die Wochenmail in den Einstellungen eingeschaltet hast.',
    stop: {
      title: 'Wochenmail abbestellen?',
      body: 'Dein Konto, deine Erinnerungen und deine Anmelde-Mails bleiben, wie sie sind.',
    },
    stopped: {
      title: 'Wochenmail abbestellt',
      body: 'Die Wochenmail ist aus. In den Einstellungen kannst du sie wieder einschalten.',
    },
  },
};
