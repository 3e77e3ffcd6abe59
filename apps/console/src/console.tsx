import { useEffect, type ReactNode } from 'react';
import { Redirect, Route, Switch } from 'wouter';
import { useSession } from './data/session.ts';
import { ContentList, ContentPage } from './features/library/index.ts';
import { LogPage, QueuePage, WordsPage } from './features/moderation/index.ts';
import { QuotesPage } from './features/quotes/index.ts';
import { LinkSignIn, SignIn, useLinkToken } from './features/sign-in/index.ts';
import { StatusPage } from './features/status/index.ts';
import { Navigation } from './navigation.tsx';
import { guardAgainstDoubleClicks } from './ui/double-click-guard.ts';
import { Toast } from './ui/toast.tsx';

export function Console(): ReactNode {
  const editor = useSession((session) => session.editor);
  const linkToken = useLinkToken();
  useEffect(() => guardAgainstDoubleClicks(), []);
  if (linkToken) return <LinkSignIn key={linkToken} linkToken={linkToken} />;
  if (!editor) return <SignIn />;
  return (
    <div className="shell">
      <Navigation email={editor.email} />
      <main>
        <Switch>
          <Route path="/content">
            <ContentList editorId={editor.id} />
          </Route>
          <Route path="/content/:id">
            {({ id }) => <ContentPage key={id} id={id} editorId={editor.id} />}
          </Route>
          <Route path="/quotes" component={QuotesPage} />
          <Route path="/reports" component={QueuePage} />
          <Route path="/words" component={WordsPage} />
          <Route path="/log" component={LogPage} />
          <Route path="/status" component={StatusPage} />
          <Redirect to="/content" replace />
        </Switch>
        <Toast />
      </main>
    </div>
  );
}
