import type { Texts } from '../texts.ts';

const named = (label: string, otherwise: string): string => (label ? `「${label}」` : otherwise);
const TAKE_ONE = '次のお出かけのときに、ひとつ持っていきましょう。';
const takeAlong = (label: string): string =>
  `次のお出かけのときに、${named(label, '袋')}を持っていきましょう。`;

export const texts: Texts = {
  categories: {
    clothing: '衣類',
    books: '本',
    papers: '書類',
    komono: '小物',
    sentimental: '思い出品',
  },
  push: {
    someone: 'メンバー',
    due: (count, step) =>
      count === 1
        ? {
            title: '今日の小さな一歩',
            body: `次は「${step}」です。まずは一か所に集めてみましょう。`,
          }
        : {
            title: `今日の予定は${count}件です`,
            body: `「${step}」から始めましょう。まずはひとつで十分です。`,
          },
    overdue: (count, step) => ({
      title: '続きから始めましょう',
      body:
        count === 1
          ? `「${step}」が待っています。まずは10分で十分です。`
          : `${count}件残っていますが、あせらなくて大丈夫です。「${step}」を10分だけ進めてみましょう。`,
    }),
    overdueUnnamed: (count) => ({
      title: '続きから始めましょう',
      body: `${count}件残っていますが、あせらなくて大丈夫です。`,
    }),
    bagsDue: (several) => ({ title: `手放す袋が${several}個あります`, body: TAKE_ONE }),
    bagsOverdue: (several) => ({ title: `袋が${several}個、まだ玄関にあります`, body: TAKE_ONE }),
    bagDue: (label) => ({ title: '今日は手放す日です', body: takeAlong(label) }),
    bagOverdue: (label) => ({ title: 'まだ玄関にあります', body: takeAlong(label) }),
    notSure: (label) => ({
      title: 'もう一度見てみましょう',
      body: `${named(label, '「迷い中」の箱')}を見直す時期です。なくて困ったものはありましたか？`,
    }),
    unsold: (label) => ({
      title: 'まだ売れていませんか？',
      body: `${named(label, '残ったもの')}は寄付することもできます。`,
    }),
    encouraged: (name) => ({
      title: `${name}さんが投稿を応援しました`,
      body: 'がんばりは伝わっています。この調子で続けましょう。',
    }),
    commented: (name) => `${name}さんが投稿にコメントしました`,
    followed: (name) => ({
      title: `${name}さんにフォローされました`,
      body: '片づけの様子を見てみましょう。',
    }),
    gathered: (several, name, others) => ({
      title: `コミュニティでさらに${several}件の反応がありました`,
      body: others === 0 ? `${name}さんから` : `${name}さんほか${others}人から`,
    }),
    joined: (name) => `${name}さんが片づけに参加しました`,
    joinedToHelp: 'これからは一緒に片づけられます。',
    joinedToWatch: 'これからは進み具合を見守ってもらえます。',
    news: 'ライブラリの新着',
    postHidden: '編集者があなたの投稿を非表示にしました',
    commentHidden: '編集者があなたのコメントを非表示にしました',
    seeRules:
      'ほかのメンバーには表示されません。異議の伝え方はコミュニティのルールをご覧ください。',
  },
  calendar: {
    name: '家の片づけ',
    start: '片づけの開始日',
    item: (title) => `片づけ：${title}`,
    items: (category, several) => `${category}の片づけ：${several}件`,
    errands: {
      donate: '寄付する',
      sell: '売るか寄付する',
      give: '譲る',
      recycle: 'リサイクルに出す',
      bin: 'ごみに出す',
      notSure: '見直す',
    },
    bag: (errand, label) => `${errand}：${label}`,
    unlabelledBag: '1袋',
    unlabelledBox: '「迷い中」の箱',
    bags: (several) => `手放すもの：${several}袋`,
    more: (count) => `ほか${count}件`,
  },
  frame: {
    motto: 'カテゴリーごとに、ひとつずつ。',
    unsubscribe: '配信を停止',
    openApp: 'アプリを開く',
  },
  signIn: {
    subject: (code) => `ログインコードは ${code} です`,
    title: 'ログイン',
    body: 'コードをリクエストした画面に、このコードを入力してください。',
    button: 'またはこの端末でログイン',
    small: (minutes) =>
      `どちらも${minutes}分以内に1回だけ使えます。お心当たりがない場合は、このメールを無視してください。`,
  },
  newAddress: {
    title: '新しいメールアドレスの確認',
    body: 'このコードをアプリに入力すると、今後はこのアドレスでログインできます。',
    small: (minutes) =>
      `有効期限は${minutes}分です。お心当たりがない場合は、コードを誰にも教えないでください。何も変更されません。`,
  },
  addressChanged: {
    title: 'メールアドレスが変更されました',
    body: (address) => `今後は ${address} でログインします。このアドレスではログインできません。`,
    advice:
      'ご自身で変更した場合、対応は不要です。お心当たりがない場合は、すぐにこのサーバーの運営者にご連絡ください。',
    button: 'お問い合わせ',
  },
  deleted: {
    title: 'アカウントを削除しました',
    body: 'プロフィール、チェックリスト、メモ、写真、投稿、コメントをサーバーから削除しました。これが最後のメールです。',
    thanks: 'ご利用いただきありがとうございました。いつでもまた始められます。',
    small: 'これらを含む最後の自動バックアップは、28日以内に消去されます。',
  },
  weekly: {
    title: '今週の片づけ',
    done: (name, count) => `${name}さん、おつかれさまです。今週は${count}件を終えました。`,
    paused: (name) => `${name}さん、計画は一時停止中です。いつでも再開できます。`,
    finished: (name) =>
      `${name}さん、家じゅうの片づけが終わりました。心地よい暮らしをお楽しみください。`,
    quiet: (name) =>
      `${name}さん、静かな一週間でしたね。それでも大丈夫です。小さな一歩からまた始められます。`,
    nextStep: '次の小さな一歩',
    openItem: 'この項目を開く',
    replies: (count) => `投稿への返信が${count}件あります`,
    openPost: '投稿を開く',
    allReplies: 'すべての返信を見る',
    small: 'このメールは、設定で週刊メールをオンにした方にお送りしています。',
    stop: {
      title: '週刊メールを停止しますか？',
      body: 'アカウント、リマインダー、ログイン用のメールはそのまま使えます。',
    },
    stopped: {
      title: '配信を停止しました',
      body: '週刊メールはオフになりました。設定からいつでもオンに戻せます。',
    },
  },
};
