import type * as Page from './page';

function listen<Type extends keyof WindowEventMap>(
  type: Type,
  listener: (event: WindowEventMap[Type]) => void,
) {
  addEventListener(type, listener);
  return () => removeEventListener(type, listener);
}

export const applyColorScheme: typeof Page.applyColorScheme = (theme, background) => {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  document.body.style.background = background;
  for (const meta of document.querySelectorAll('meta[name="theme-color"]'))
    meta.setAttribute('content', background);
};

export const setPageTitle: typeof Page.setPageTitle = (title) => {
  document.title = `${title} · Doll Journal`;
};

export const onShortcut: typeof Page.onShortcut = (key, action) =>
  listen('keydown', (event) => {
    const isTyping = event.target instanceof Element && event.target.closest('input, textarea, [aria-modal]');
    if (event.key !== key || event.ctrlKey || event.metaKey || event.altKey || isTyping) return;
    event.preventDefault();
    action();
  });

export const askBeforeClosing: typeof Page.askBeforeClosing = () =>
  listen('beforeunload', (event) => event.preventDefault());
