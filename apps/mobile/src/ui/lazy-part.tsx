import { createElement, useEffect, useState, type ComponentType } from 'react';
import { screenCode, type LoadCode } from '@/platform/screens/screen-code';

/** A part of another feature that a first screen shows once the web has fetched its code. */
export function lazyPart<Module, Props extends object>(
  load: LoadCode<Module>,
  pick: (module: Module) => ComponentType<Props>,
): ComponentType<Props> {
  const code = screenCode(load);

  return function LazyPart(props) {
    const [module, setModule] = useState(code.arrived);
    useEffect(() => {
      if (!module) code.fetch().then(() => setModule(code.arrived), console.warn);
    }, [module]);
    return module ? createElement(pick(module), props) : null;
  };
}
