import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Announcement } from '../../../components/Announcement';
import { spokenMove } from '../../../i18n/notation';
import { plainText } from '../../coach/note';

/** Has a screen reader say each new text, with its tagged moves in words. */
export function Narrator({ text }: { readonly text: string }): ReactNode {
  const { t } = useTranslation();
  return <Announcement message={plainText(text, (san) => spokenMove(san, t))} />;
}
