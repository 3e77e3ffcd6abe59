import { StartupError } from '../config/startup-error.ts';
import { DAY } from '../durations.ts';
import { adviceOf, type Finding } from './finding.ts';
import { troubleWith, type Site } from './site.ts';

export function checkProxy(site: Site): Finding {
  const { trustedProxies, publicUrl } = site.settings;
  const [mismatch, bypass] = (['proxy', 'no proxy'] as const).map((kind) => {
    const trouble = troubleWith(site, `${kind} ${trustedProxies}`);
    return trouble && Math.abs(site.now - trouble.seenAt) < DAY && trouble.cause;
  });
  if (mismatch) throw new StartupError(mismatch);
  const agreement =
    site.readings && !bypass ? ' No request of the last day speaks against that.' : '';
  return {
    found: `TRUST_PROXY is ${trustedProxies}.${agreement}`,
    advice: adviceOf(
      bypass,
      publicUrl?.startsWith('https:') &&
        trustedProxies === 0 &&
        'An https address needs a proxy, whose IP everyone would share. Set TRUST_PROXY to the number of proxies in front.',
    ),
  };
}
