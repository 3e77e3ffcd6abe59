import { CATEGORY_KINDS, type CategoryKind } from '../categories.ts';
import { headingReader } from './grid.ts';

// What lists say in English, German, Spanish and Japanese, whichever language the app is in.

const words = (...lines: string[]): string[] => lines.flatMap((line) => line.split(', '));

/** What a column holds, by its heading. `content` is the item in one app, and its notes in another. */
export const columnNamed = headingReader([
  [
    'title',
    words(
      'item, items, item name, title, task, tasks, task name, name, to do, what, subject, card name',
      'Gegenstand, Eintrag, Aufgabe, Titel, Artikel, Bezeichnung, Betreff',
      'artículo, elemento, tarea, título, nombre, objeto, asunto',
      '項目, 項目名, アイテム, タイトル, タスク, 品名, 品目, 名前, やること, 件名',
    ),
  ],
  ['content', words('content, Inhalt, contenido, 内容')],
  ['category', words('category, Kategorie, categoría, カテゴリー, カテゴリ, 分類, 大分類')],
  [
    'subCategory',
    words(
      'sub-category, section, section/column, group, room, list, list name',
      'Unterkategorie, Abschnitt, Gruppe, Raum, Liste',
      'subcategoría, sección, grupo, habitación, lista',
      'サブカテゴリー, サブカテゴリ, 小分類, グループ, 部屋, リスト',
    ),
  ],
  [
    'done',
    words(
      'done, completed, complete, status, checked',
      'erledigt, fertig',
      'hecho, completado, estado',
      '完了, 済み, 済, 状態, ステータス',
    ),
  ],
  [
    'doneOn',
    words(
      'done on, completed on, completed at, date completed, completed date, completed time',
      'erledigt am, hecho el, completado el, 完了日',
    ),
  ],
  [
    'dueDate',
    words(
      'due date, due, due on, deadline, date',
      'fällig, fällig am, Fälligkeit, Fälligkeitsdatum, Frist, Termin, Datum',
      'fecha, fecha límite, vencimiento, fecha de vencimiento, plazo',
      '期限, 期日, 締切, 締め切り, 日付, 予定日',
    ),
  ],
  [
    'notes',
    words(
      'notes, note, comment, comments, description, card description, details',
      'Notizen, Notiz, Bemerkung, Kommentar, Beschreibung',
      'notas, nota, comentarios, descripción',
      'メモ, 備考, ノート, 説明',
    ),
  ],
  [
    'home',
    words(
      'home, place, location, where it lives',
      'Platz, fester Platz, Ort, Aufbewahrungsort',
      'lugar, sitio, ubicación, dónde se guarda',
      '定位置, 場所, 収納場所, 置き場所',
    ),
  ],
  ['timeZone', words('time zone, Zeitzone, zona horaria, タイムゾーン')],
  ['rowType', words('type')],
] as const);

/** No field holds more. */
const LONGEST_TEXT = 16_000;

/** Normalizing sorts stacked accents, which for a huge text can take minutes. */
export const normalized = (text: string, form: 'NFC' | 'NFKC'): string =>
  text.length > LONGEST_TEXT ? text : text.normalize(form);

/** Texts that differ only in case, width, spacing or the shape of an apostrophe count as one. */
export function sameness(text: string): string {
  return normalized(text, 'NFKC').toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim();
}

/** For the words that we know, which people also type without their accents. */
export const plain = (text: string): string =>
  sameness(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F\uFE0F]|\u00AD/g, '');

const LONGEST_WORDS = 60;

function meanings<Meaning>(entries: [Meaning, string[]][]): (text: string) => Meaning | undefined {
  const known = new Map(
    entries.flatMap(([meaning, texts]) => texts.map((text) => [plain(text), meaning] as const)),
  );
  return (text) => (text.length > LONGEST_WORDS ? undefined : known.get(plain(text)));
}

const CATEGORY_NAMES: Record<CategoryKind, string> = {
  clothing: 'clothes, Kleidung, Kleider, ropa, 衣類, 衣服, 洋服, 服',
  books: 'book, Bücher, Buecher, libros, 本, 本類, 書籍',
  papers: 'paper, paperwork, Papiere, Unterlagen, Dokumente, papeles, documentos, 書類',
  komono: 'miscellaneous, misc, Kleinkram, Verschiedenes, varios, objetos varios, 小物, 小物類',
  sentimental:
    'sentimental items, keepsakes, Erinnerungsstücke, Erinnerungen, Andenken, Sentimentales, recuerdos, sentimentales, objetos sentimentales, 思い出, 思い出の品, 思い出品',
};

export const kindNamed = meanings(
  CATEGORY_KINDS.map((kind) => [kind, words(kind, CATEGORY_NAMES[kind])]),
);

export type Done = 'yes' | 'no' | 'noneOwned';

export const doneMeaning = meanings<Done>([
  [
    'yes',
    words(
      'yes, y, x, 1, true, done, completed, complete, ✓, ✔, ☑, ☒, ✅, [x]',
      'ja, j, wahr, erledigt, fertig',
      'sí, s, verdadero, hecho, completado, listo',
      'はい, 済, 済み, 完了, ○, 〇, ◯',
    ),
  ],
  [
    'no',
    words(
      '',
      'no, n, 0, false, open, to do, todo, not done, not started, in progress, pending, -, ☐, [ ]',
      'nein, falsch, offen',
      'falso, pendiente',
      'いいえ, 未, 未完了, 未着手, まだ, ×',
    ),
  ],
  ['noneOwned', ['none owned']],
]);

const MONTHS = [
  'january, januar, jänner, enero',
  'february, februar, febrero',
  'march, märz, maerz, mrz, marzo',
  'april, abril',
  'may, mai, mayo',
  'june, juni, junio',
  'july, juli, julio',
  'august, agosto',
  'september, sept, septiembre',
  'october, oktober, octubre',
  'november, noviembre',
  'december, dezember, diciembre',
];

/** 1 for January, by its name or its first three letters. */
export const monthNamed = meanings(
  MONTHS.map((names, at) => [at + 1, words(names).flatMap((name) => [name, name.slice(0, 3)])]),
);

const WEEKDAYS = words(
  'monday, tuesday, tues, wednesday, thursday, thur, thurs, friday, saturday, sunday',
  'montag, dienstag, mittwoch, donnerstag, freitag, samstag, sonntag',
  'lunes, martes, miércoles, jueves, viernes, sábado, domingo',
);

/** Words that can stand in a date and leave it one day, as "every" and "after" do not. */
export const isDateFiller = meanings([
  [true, WEEKDAYS.flatMap((name) => [name, name.slice(0, 2), name.slice(0, 3)])],
  [true, words('st, nd, rd, th, the, of, on, at, by, due, am, den, um, bis, de, del, el, a, las')],
]);

/** Todoist's export says in a column what each row is. */
export const rowTypeNamed = meanings(
  (['task', 'section', 'note', 'meta'] as const).map((type) => [type, [type]]),
);

/** What people and programs write in a cell that has no value. */
export const isNoValue = (cell: string): boolean => /^([-–—]*|#?n\/?a|null)$/i.test(cell);
