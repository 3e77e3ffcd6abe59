import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { screenCode, type LoadCode } from '@/platform/screens/screen-code';
import { Button, EmptyScreen } from '@/ui';

/** A screen that the web leaves out of its first load, and fetches right after the first screen. */
export function lazyScreen<Name extends string, Props extends object = object>(
  load: LoadCode<Record<NoInfer<Name>, ComponentType<NoInfer<Props>>>>,
  name: Name,
): ComponentType<Props> {
  const code = screenCode(load);

  return function LazyScreen(props) {
    const [module, setModule] = useState(code.arrived);
    const [failed, setFailed] = useState(false);
    useEffect(() => {
      if (module || failed) return;
      code.fetch().then(
        () => setModule(code.arrived),
        () => setFailed(true),
      );
    }, [module, failed]);

    if (!module) return failed ? <NotFetched retry={() => setFailed(false)} /> : null;
    const Loaded: ComponentType<Props> = module[name];
    return <Loaded {...props} />;
  };
}

function NotFetched({ retry }: { retry: () => void }): ReactElement {
  const { t } = useLingui();
  return (
    <EmptyScreen
      icon="cloud-off"
      title={t`This screen did not arrive`}
      body={t`It needs a connection once. After that it opens anywhere.`}
    >
      <Button label={t`Try again`} icon="refresh-cw" onPress={retry} />
    </EmptyScreen>
  );
}
