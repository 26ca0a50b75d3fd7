import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useActions } from '../state/useApp';

/** In a browser, names the page's language and takes in what other tabs save. */
export function useBrowserPage(): void {
  const { language } = useTranslation().i18n;
  const { refresh } = useActions();
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.documentElement.lang = language;
    window.addEventListener('storage', refresh);
    return () => window.removeEventListener('storage', refresh);
  }, [language, refresh]);
}
