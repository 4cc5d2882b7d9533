import { t } from '@lingui/core/macro';
import { logged } from './log';
import type * as Page from './page';

export const applyColorScheme: typeof Page.applyColorScheme = (theme, background) => {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  document.body.style.background = background;
  for (const meta of document.querySelectorAll('meta[name="theme-color"]'))
    meta.setAttribute('content', background);
};

export const setPageTitle: typeof Page.setPageTitle = (title) => {
  document.title = `${title} · ${t`Doll Journal`}`;
};

// Screen readers choose their voice by it, and browsers the Chinese or Japanese shape of a character.
export const setPageLanguage: typeof Page.setPageLanguage = (language) => {
  document.documentElement.lang = language;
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

let held: { state: unknown; href: string; onBack: () => void } | null = null;

addEventListener('beforeunload', (event) => held && event.preventDefault());

// The router follows the browser's Back without asking the screen. This listener comes before its own.
addEventListener('popstate', (event) => {
  if (!held) return;
  event.stopImmediatePropagation();
  history.pushState(held.state, '', held.href);
  held.onBack();
});

export const holdPage: typeof Page.holdPage = (onBack) => {
  held = { state: history.state, href: location.href, onBack };
  return () => void (held = null);
};

export const fillScreen: typeof Page.fillScreen = (onLeave) => {
  const leave = () => document.fullscreenElement || onLeave();
  // An iPhone's browser has no full screen, and none allows it without a tap just before.
  if (document.fullscreenEnabled && navigator.userActivation.isActive)
    document.documentElement.requestFullscreen().catch(logged('full screen'));
  document.addEventListener('fullscreenchange', leave);
  return () => {
    document.removeEventListener('fullscreenchange', leave);
    if (document.fullscreenElement) document.exitFullscreen().catch(logged('full screen'));
  };
};
