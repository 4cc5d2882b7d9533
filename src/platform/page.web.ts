import type * as Page from './page';

export const applyColorScheme: typeof Page.applyColorScheme = (theme, background) => {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  document.body.style.background = background;
  for (const meta of document.querySelectorAll('meta[name="theme-color"]'))
    meta.setAttribute('content', background);
};

export const setPageTitle: typeof Page.setPageTitle = (title) => {
  document.title = `${title} · Doll Journal`;
};

export const onShortcut: typeof Page.onShortcut = (key, action) => {
  function listener(event: KeyboardEvent) {
    const isTyping = event.target instanceof Element && event.target.closest('input, textarea, [aria-modal]');
    if (event.key !== key || event.ctrlKey || event.metaKey || event.altKey || isTyping) return;
    event.preventDefault();
    action();
  }
  addEventListener('keydown', listener);
  return () => removeEventListener('keydown', listener);
};

export const holdPage: typeof Page.holdPage = (onBack) => {
  const { state } = history;
  const { href } = location;
  const holding = new AbortController();
  const { signal } = holding;
  addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  // The router follows the browser's Back without asking the screen, so it must not hear of it.
  const stay = (event: Event) => {
    event.stopImmediatePropagation();
    history.pushState(state, '', href);
    onBack();
  };
  addEventListener('popstate', stay, { signal, capture: true });
  return () => holding.abort();
};
